import { screen } from "@testing-library/react-native";

import { buildLibraryTrack, buildPartySnapshot } from "../../../dev/testing/partySnapshot";
import { pressButton, renderRoom } from "../../../dev/testing/renderApp";

function renderPlayedScreen() {
  const snapshot = buildPartySnapshot();
  snapshot.tracks.push(buildLibraryTrack("sum-love-loss", { status: "played", playIndex: 1 }));
  return renderRoom("/room/played", snapshot);
}

describe("Played", () => {
  it("offers no export before a song has played", async () => {
    await renderRoom("/room/played");

    expect(screen.getByText("Nothing played yet.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Share CSV" })).toBeNull();
  });

  it("lists the played songs and the current one", async () => {
    await renderPlayedScreen();

    expect(screen.getAllByTestId("played-row")).toHaveLength(2);
  });

  it("shares the set list as text", async () => {
    const { sharing } = await renderPlayedScreen();

    await pressButton("Share text");

    expect(sharing.texts).toEqual([
      "Rooftop Friday\n\n1. =SUM(Love, Loss) – Null Pointer Sisters\n2. Midnight Postcard – The Velvet Hours",
    ]);
  });

  it("shares the set list as a CSV file", async () => {
    const { sharing } = await renderPlayedScreen();

    await pressButton("Share CSV");

    expect(sharing.files).toMatchObject([
      { mimeType: "text/csv", content: expect.stringContaining("2,Midnight Postcard") },
    ]);
  });

  it("saves the set list as a playlist", async () => {
    const { music } = await renderPlayedScreen();

    await pressButton("Save as a playlist");

    const actual = (await music.getPlaylists()).at(-1);
    expect(actual).toMatchObject({ name: expect.stringMatching(/^Rooftop Friday/), songCount: 2 });
  });
});
