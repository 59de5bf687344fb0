import {
  advanceTime,
  startParty,
  trackA,
  type ScriptedParty,
} from "../../dev/testing/room/scriptedParty";
import { maxConcurrentArtworkCount, maxConcurrentSearchCount } from "./LibraryRelay";

function requestSearch({ server }: ScriptedParty, term: string) {
  server.sendEvent({ type: "searchRequest", payload: { searchId: "search", term } });
}

function requestArtwork({ server }: ScriptedParty, catalogId = trackA.catalogId) {
  const payload = { artworkId: "cover", catalogId, size: "large" as const };
  server.sendEvent({ type: "artworkRequest", payload });
}

describe("search requests", () => {
  it("are answered with the library's songs", async () => {
    const party = await startParty();

    requestSearch(party, trackA.title);
    await advanceTime();

    const [actual] = party.server.getPayloads("searchResult");
    expect(actual.searchId).toBe("search");
    expect(actual.songs.map((song) => song.catalogId)).toContain(trackA.catalogId);
  });

  it("are answered with no library URL", async () => {
    const party = await startParty();

    requestSearch(party, trackA.title);
    await advanceTime();

    const [actual] = party.server.getPayloads("searchResult");
    expect(actual.songs[0]).not.toHaveProperty("artworkUrl");
  });

  it("are answered with a failure when the library fails", async () => {
    const party = await startParty();
    party.phone.music.failNextSearch();

    requestSearch(party, trackA.title);
    await advanceTime();

    const expected = [{ searchId: "search", songs: [], hasFailed: true }];
    expect(party.server.getPayloads("searchResult")).toEqual(expected);
  });

  it("run with bounded concurrency", async () => {
    const party = await startParty();
    const search = jest.spyOn(party.phone.music, "search").mockReturnValue(new Promise(() => {}));

    for (let index = 0; index < 20; index++) requestSearch(party, "disco");
    await advanceTime();

    expect(search).toHaveBeenCalledTimes(maxConcurrentSearchCount);
  });
});

describe("artwork requests", () => {
  const uploadRoute = "PUT /artwork/room/cover";

  it("run with bounded concurrency and do not delay a search", async () => {
    const party = await startParty();
    const getArtwork = jest.spyOn(party.phone.music, "getArtwork");
    getArtwork.mockReturnValue(new Promise(() => {}));

    for (let index = 0; index < 20; index++) requestArtwork(party);
    requestSearch(party, "disco");
    await advanceTime();

    expect(getArtwork).toHaveBeenCalledTimes(maxConcurrentArtworkCount);
    expect(party.server.getPayloads("searchResult")).toHaveLength(1);
  });

  it("are still answered after several covers failed to load", async () => {
    const party = await startParty();
    party.api.setHandler(uploadRoute, () => new Response(null, { status: 204 }));

    for (let index = 0; index < 5; index++) requestArtwork(party, "unknown-song");
    requestArtwork(party);
    await advanceTime();

    expect(party.api.requests.map((request) => request.route)).toEqual([uploadRoute]);
  });
});
