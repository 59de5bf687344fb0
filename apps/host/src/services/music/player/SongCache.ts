import { maxPreloadedSongCount } from "../MusicService";

/** A directory for downloaded songs. */
export interface SongFileStore {
  /** Resolves with a URI that the player accepts. It leaves no file behind when it rejects. */
  downloadFile(url: string, fileName: string, signal: AbortSignal): Promise<string>;
  deleteFile(uri: string): void;
  deleteAllFiles(): void;
}

export interface SongDownload {
  url: string;
  /** iOS selects the decoder of a local file by its extension. */
  fileExtension: string;
}

/** Keeps up to `maxPreloadedSongCount` songs on the device, and downloads one at a time. */
export class SongCache {
  private readonly fileUris = new Map<string, string>();
  private retainedIds: string[] = [];
  private pendingIds: string[] = [];
  private activeDownload: { catalogId: string; controller: AbortController } | null = null;
  private downloadCount = 0;

  /** `getDownload` resolves with null for a song that should only stream. */
  constructor(
    private readonly files: SongFileStore,
    private readonly getDownload: (catalogId: string) => Promise<SongDownload | null>,
  ) {}

  getFileUri(catalogId: string): string | undefined {
    return this.fileUris.get(catalogId);
  }

  /** Downloads the first songs of `catalogIds` in order, and evicts all others. */
  retainSongs(catalogIds: string[]): void {
    this.retainedIds = [...new Set(catalogIds)].slice(0, maxPreloadedSongCount);
    this.pendingIds = [...this.retainedIds];
    for (const catalogId of [...this.fileUris.keys()]) {
      if (!this.retainedIds.includes(catalogId)) this.evictSong(catalogId);
    }
    if (!this.activeDownload) void this.downloadPendingSongs();
    else if (!this.retainedIds.includes(this.activeDownload.catalogId)) {
      this.activeDownload.controller.abort();
    }
  }

  evictSong(catalogId: string): void {
    const uri = this.fileUris.get(catalogId);
    this.fileUris.delete(catalogId);
    if (uri) this.files.deleteFile(uri);
  }

  clearSongs(): void {
    this.retainSongs([]);
    this.files.deleteAllFiles();
  }

  private async downloadPendingSongs(): Promise<void> {
    for (let id = this.pendingIds.shift(); id !== undefined; id = this.pendingIds.shift()) {
      if (this.fileUris.has(id)) continue;
      this.activeDownload = { catalogId: id, controller: new AbortController() };
      // A song whose download failed streams, and the next `retainSongs` call retries it.
      await this.downloadSong(id, this.activeDownload.controller.signal).catch(() => undefined);
    }
    this.activeDownload = null;
  }

  private async downloadSong(catalogId: string, signal: AbortSignal): Promise<void> {
    const download = await this.getDownload(catalogId);
    if (!download || signal.aborted) return;
    // Files from an earlier launch are not in `fileUris`, so nothing else would evict them.
    if (this.downloadCount === 0) this.files.deleteAllFiles();
    this.downloadCount += 1;
    const fileName = `${this.downloadCount}.${download.fileExtension}`;
    this.fileUris.set(catalogId, await this.files.downloadFile(download.url, fileName, signal));
    if (!this.retainedIds.includes(catalogId)) this.evictSong(catalogId);
  }
}
