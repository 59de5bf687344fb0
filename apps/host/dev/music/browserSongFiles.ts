import type { SongFileStore } from "~/services/music/player/SongCache";

const objectUrls = new Set<string>();

/** Keeps songs in memory as object URLs, because expo-file-system does not run in a browser. */
export const browserSongFiles: SongFileStore = {
  async downloadFile(url, _fileName, signal) {
    const response = await fetch(url, { signal });
    if (!response.ok) throw new Error(`download file: status=${response.status}`);
    const objectUrl = URL.createObjectURL(await response.blob());
    objectUrls.add(objectUrl);
    return objectUrl;
  },
  deleteFile,
  deleteAllFiles: () => objectUrls.forEach(deleteFile),
};

function deleteFile(objectUrl: string): void {
  URL.revokeObjectURL(objectUrl);
  objectUrls.delete(objectUrl);
}
