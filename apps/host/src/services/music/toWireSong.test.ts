import { toWireSong } from "./toWireSong";

const song = { catalogId: "1", title: "Orbit Me", artist: "Juno", durationMs: 1000 };

it("drops artworkUrl", () => {
  const actual = toWireSong({ ...song, artworkId: "cover", artworkUrl: "https://music.test?t=1" });
  expect(actual).toEqual({ ...song, artworkId: "cover" });
});

it("cuts an oversized title at the contract's limit without splitting a character", () => {
  const actual = toWireSong({ ...song, title: "🎉".repeat(501), artworkUrl: "" });
  expect(actual.title).toBe("🎉".repeat(500));
});
