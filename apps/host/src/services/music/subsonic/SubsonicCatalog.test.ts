import {
  createFailure,
  mockAccount,
  MockSubsonicServer,
} from "../../../../dev/music/testing/MockSubsonicServer";
import { signIn } from "./signIn";
import { SubsonicCatalog } from "./SubsonicCatalog";
import { SubsonicClient } from "./SubsonicClient";

let server, catalog;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new MockSubsonicServer();
  server.songs = [
    ...Array.from({ length: 1100 }, (_, index) => ({ id: `${index}`, title: `Filler ${index}` })),
    { id: "last", title: "Déjà Vu Avenue", artist: "Isla Nova" },
  ];
  globalThis.fetch = server.fetch;
  const credentials = await signIn({ address: "music.test", ...mockAccount }, "salt");
  catalog = new SubsonicCatalog(new SubsonicClient(credentials));
});
afterEach(() => jest.useRealTimers());

async function searchIds(term) {
  const search = catalog.searchSongs(term).catch((error) => error);
  await jest.advanceTimersByTimeAsync(2000);
  const result = await search;
  if (result instanceof Error) throw result;
  return result.map((song) => song.catalogId);
}

/** Answers the requests that page through the catalog with `respond`, where it returns a value. */
function interceptPages(respond) {
  server.handlers.search3 = (parameters) =>
    (parameters.get("query") === "" && respond(Number(parameters.get("songOffset")))) ||
    server.searchTitles(parameters);
}

function getPageOffsets() {
  return server.requests
    .filter((url) => url.searchParams.get("query") === "")
    .map((url) => Number(url.searchParams.get("songOffset")));
}

it("finds a song on the last page that the server's own search misses", async () => {
  expect(await searchIds("nova deja")).toEqual(["last"]);
});

it("answers from the server while indexing is still in progress", async () => {
  interceptPages((offset) => offset > 0 && new Promise(() => undefined));
  expect(await searchIds("Avenue")).toEqual(["last"]);
});

it("stops waiting for a stalled index before the relay's timeout", async () => {
  interceptPages(() => new Promise(() => undefined));
  expect(await searchIds("deja")).toEqual([]);
});

it("continues indexing from the page that failed", async () => {
  interceptPages((offset) => offset === 500 && createFailure(0));
  await catalog.updateIndex();
  interceptPages(() => null);

  await catalog.updateIndex();

  expect(getPageOffsets()).toEqual([0, 500, 500, 1000, 1101]);
});

it("stops paging a server that ignores the offset", async () => {
  interceptPages(() => ({ searchResult3: { song: server.songs.slice(0, 500) } }));
  await catalog.updateIndex();
  expect(getPageOffsets()).toEqual([0, 500]);
});

it("searches a complete index without the network", async () => {
  await catalog.updateIndex();
  server.baseUrl = "https://elsewhere.test";
  expect([await searchIds("deja"), await searchIds("zzzz")]).toEqual([["last"], []]);
});

it("fails a search that neither the index nor the server can answer", async () => {
  server.baseUrl = "https://elsewhere.test";
  await expect(searchIds("deja")).rejects.toMatchObject({ code: "network" });
});

it("finds a song that was added after indexing", async () => {
  await catalog.updateIndex();
  server.songs.push({ id: "new", title: "Limelight" });
  expect(await searchIds("limelight")).toEqual(["new"]);
});

it("indexes the catalog again after an hour", async () => {
  await catalog.updateIndex();
  server.songs.push({ id: "new", title: "Último Tren" });
  jest.advanceTimersByTime(60 * 60_000);
  expect(await searchIds("ultimo")).toEqual(["new"]);
});

it("does not report a lack of explicit marks from an index that failed", async () => {
  server.baseUrl = "https://elsewhere.test";
  await expect(catalog.hasExplicitMarks()).rejects.toMatchObject({ code: "network" });
});
