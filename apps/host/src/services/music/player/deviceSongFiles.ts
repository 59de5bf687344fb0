import { Directory, File, Paths } from "expo-file-system";

import type { SongFileStore } from "./SongCache";

/** Stores songs in the app's cache directory, which is not backed up. */
export const deviceSongFiles: SongFileStore = {
  async downloadFile(url, fileName, signal) {
    const directory = getSongDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    try {
      return (await File.downloadFileAsync(url, file, { signal })).uri;
    } catch (error) {
      // Android leaves a partial file behind.
      deleteIfPresent(file);
      throw error;
    }
  },
  deleteFile: (uri) => deleteIfPresent(new File(uri)),
  deleteAllFiles: () => deleteIfPresent(getSongDirectory()),
};

function getSongDirectory(): Directory {
  return new Directory(Paths.cache, "songs");
}

// The system can purge the cache directory at any time.
function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
