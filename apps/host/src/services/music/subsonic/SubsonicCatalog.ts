import withTimeout from "p-timeout";

import { MusicError } from "../MusicError";
import { maxSearchResultCount } from "../MusicService";
import { SongIndex } from "../search/SongIndex";
import type { SubsonicClient } from "./SubsonicClient";
import type { SubsonicSong } from "./SubsonicSong";

// One page is indexed per response, so the JavaScript thread is free between pages.
const pageSize = 500;
const refreshIntervalMs = 60 * 60_000;
// Together these stay under the 5 s after which the room's server gives up on a relayed search.
const serverSearchTimeoutMs = 2500;
const indexingTimeoutMs = 2000;

/** A local index of the library, because servers differ in what their own search finds. */
export class SubsonicCatalog {
  private readonly index = new SongIndex<SubsonicSong>();
  private indexing: Promise<void> | null = null;
  private nextOffset = 0;
  private indexedAtMs: number | null = null;
  private isComplete = false;
  private hasMarkedSong = false;
  private isClosed = false;

  constructor(private readonly client: SubsonicClient) {}

  /** Starts or continues indexing unless the index is recent. It never rejects. */
  updateIndex(): Promise<void> {
    if (this.indexedAtMs !== null && Date.now() - this.indexedAtMs < refreshIntervalMs) {
      return Promise.resolve();
    }
    this.indexing ??= this.indexPages()
      // Search falls back on the server, and the next call continues from `nextOffset`.
      .catch(() => undefined)
      .finally(() => (this.indexing = null));
    return this.indexing;
  }

  stopIndexing(): void {
    this.isClosed = true;
  }

  async searchSongs(term: string): Promise<SubsonicSong[]> {
    if (term.trim() === "") return [];
    const indexing = this.updateIndex();
    const indexedMatches = this.index.searchSongs(term);
    if (this.isComplete && indexedMatches.length > 0) return indexedMatches;

    try {
      const parameters = { query: term.trim(), songCount: maxSearchResultCount, songOffset: 0 };
      this.addSongs(
        await this.client.searchSongs(parameters, { timeoutMs: serverSearchTimeoutMs }),
      );
    } catch (error) {
      if (!this.isComplete && indexedMatches.length === 0) throw error;
    }
    const matches = this.index.searchSongs(term);
    if (matches.length > 0) return matches;
    await withTimeout(indexing, indexingTimeoutMs, () => undefined);
    return this.index.searchSongs(term);
  }

  async getSong(catalogId: string): Promise<SubsonicSong> {
    const song = this.index.getSong(catalogId) ?? (await this.client.getSong(catalogId));
    this.addSongs([song]);
    return song;
  }

  async hasExplicitMarks(): Promise<boolean> {
    if (!this.hasMarkedSong) await this.updateIndex();
    if (this.hasMarkedSong || this.indexedAtMs !== null) return this.hasMarkedSong;
    throw new MusicError(
      "network",
      `read explicit marks: indexing failed at offset=${this.nextOffset}`,
    );
  }

  addSongs(songs: SubsonicSong[]): void {
    this.index.addSongs(songs);
    this.hasMarkedSong ||= songs.some((song) => song.isExplicit !== undefined);
  }

  private async indexPages(): Promise<void> {
    let previousFirstId: string | undefined;
    while (!this.isClosed) {
      const parameters = { query: "", songCount: pageSize, songOffset: this.nextOffset };
      const songs = await this.client.searchSongs(parameters);
      const firstId = songs[0]?.catalogId;
      // A repeated page means that the server ignores `songOffset`.
      if (firstId === undefined || firstId === previousFirstId) {
        // A server that cannot list its catalog leaves the index incomplete.
        this.isComplete = firstId === undefined && this.nextOffset > 0;
        this.indexedAtMs = Date.now();
        this.nextOffset = 0;
        return;
      }
      this.addSongs(songs);
      this.nextOffset += songs.length;
      previousFirstId = firstId;
    }
  }
}
