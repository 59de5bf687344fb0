import { screen } from "@testing-library/react-native";

import { buildPartySnapshot } from "../../../dev/testing/partySnapshot";
import { advanceTime, fillField, pressButton, renderRoom } from "../../../dev/testing/renderApp";
import { getPayloads, rejectCommands } from "../../../dev/testing/roomServer";

async function searchSongs(text: string) {
  await fillField("Search songs", text);
  await advanceTime(300);
  await advanceTime(10);
}

describe("Search", () => {
  it("searches once for the trimmed text after typing stops", async () => {
    const { music } = await renderRoom("/room/search");
    const search = jest.spyOn(music, "search");
    await fillField("Search songs", "sp");

    await searchSongs(" spin ");

    expect(search.mock.calls).toEqual([["spin"]]);
  });

  it("shows a skeleton while the first results load", async () => {
    const { music } = await renderRoom("/room/search");
    music.search = () => new Promise(() => undefined);

    await searchSongs("spin");

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  it("says when nothing matches", async () => {
    await renderRoom("/room/search");

    await searchSongs("xylophone");

    expect(screen.getByText("No songs found.")).toBeOnTheScreen();
  });

  it("repeats a failed search on Retry", async () => {
    const { music } = await renderRoom("/room/search");
    music.failNextSearch();
    await searchSongs("spin cycle");

    await pressButton("Retry");

    expect(await screen.findByText("Spin Cycle")).toBeOnTheScreen();
  });

  it.each([
    ["Play next", "seed"],
    ["Add to the queue", "pick"],
  ])("enqueues a result with %s during a song", async (buttonName, kind) => {
    const { server } = await renderRoom("/room/search", buildPartySnapshot());
    await searchSongs("spin cycle");
    await pressButton(/Spin Cycle/);

    await pressButton(buttonName);

    expect(getPayloads(server, "enqueue")).toMatchObject([
      { kind, song: { catalogId: "spin-cycle" } },
    ]);
  });

  it("adds a seed song in an idle room without its artwork URL", async () => {
    const { server } = await renderRoom("/room/search");
    await searchSongs("spin cycle");
    await pressButton(/Spin Cycle/);

    await pressButton("Add as the seed song");

    const [actual] = getPayloads(server, "enqueue");
    expect(actual).toHaveProperty("kind", "seed");
    expect(actual).not.toHaveProperty("song.artworkUrl");
  });

  it("marks a song that is already queued", async () => {
    await renderRoom("/room/search", buildPartySnapshot());

    await searchSongs("limelight");

    expect(screen.getByRole("button", { name: /Limelight/ })).toHaveTextContent(/Queued/);
  });

  it("gives the reason, and no Retry, when the server rejects a duplicate", async () => {
    const { server } = await renderRoom("/room/search", buildPartySnapshot());
    rejectCommands(server, "enqueue", "song_queued");
    await searchSongs("spin cycle");
    await pressButton(/Spin Cycle/);

    await pressButton("Add to the queue");

    expect(screen.getByText("That song is already in the queue.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
  });
});
