import { SongCache } from "./SongCache";

let cache, files, downloads;

beforeEach(() => {
  jest.useFakeTimers();
  files = new Set(["file-of-earlier-launch"]);
  downloads = [];
  const store = {
    downloadFile: (url, _fileName, signal) =>
      new Promise((resolve, reject) => {
        signal.addEventListener("abort", reject);
        const finish = () => {
          files.add(url);
          resolve(url);
        };
        downloads.push({ url, signal, finish, reject });
      }),
    deleteFile: (uri) => files.delete(uri),
    deleteAllFiles: () => files.clear(),
  };
  cache = new SongCache(store, async (catalogId) => ({ url: catalogId, fileExtension: "mp3" }));
});
afterEach(() => jest.useRealTimers());

async function retainSongs(catalogIds) {
  cache.retainSongs(catalogIds);
  await jest.runAllTimersAsync();
}

async function finishDownloads(count) {
  for (let index = 0; index < count; index += 1) {
    downloads.at(-1).finish();
    await jest.runAllTimersAsync();
  }
}

const getDownloadedIds = () => downloads.map(({ url }) => url);

it("downloads one song at a time", async () => {
  await retainSongs(["a", "b"]);
  await retainSongs(["a", "b"]);
  expect(getDownloadedIds()).toEqual(["a"]);
});

it("holds the first four songs and nothing from an earlier launch", async () => {
  await retainSongs(["a", "b", "c", "d", "e"]);
  await finishDownloads(4);
  expect([...files]).toEqual(["a", "b", "c", "d"]);
  expect(getDownloadedIds()).toEqual(["a", "b", "c", "d"]);
});

it("offers no file before its download has finished", async () => {
  await retainSongs(["a"]);
  expect(cache.getFileUri("a")).toBeUndefined();
});

it("evicts the songs that left the list and keeps the others", async () => {
  await retainSongs(["a", "b"]);
  await finishDownloads(2);
  await retainSongs(["b", "c"]);
  expect([...files]).toEqual(["b"]);
  expect(getDownloadedIds()).toEqual(["a", "b", "c"]);
});

it("aborts the download of a song that left the list", async () => {
  await retainSongs(["a"]);
  await retainSongs(["b"]);
  expect(downloads.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

it("continues after a failed download and retries it on the next call", async () => {
  await retainSongs(["a", "b"]);
  downloads[0].reject(new Error("offline"));
  await jest.runAllTimersAsync();
  await finishDownloads(1);
  await retainSongs(["a", "b"]);
  expect(getDownloadedIds()).toEqual(["a", "b", "a"]);
});

it("deletes a download that finishes as the cache is cleared", async () => {
  await retainSongs(["a"]);
  downloads[0].finish();
  cache.clearSongs();
  await jest.runAllTimersAsync();
  expect([cache.getFileUri("a"), files.size]).toEqual([undefined, 0]);
});
