import songs from "./songs.json";

export interface FakeSong {
  catalogId: string;
  title: string;
  artist: string;
  album: string;
  durationMs: number;
  isExplicit: boolean;
  /** The name of a file in `covers/`, without its extension. */
  artworkId?: string;
}

export interface FakePlaylist {
  playlistId: string;
  name: string;
  catalogIds: string[];
}

export const fakeSongs: readonly FakeSong[] = songs;

export const fakePlaylists: readonly FakePlaylist[] = [
  {
    playlistId: "dance-floor",
    name: "Dance floor",
    catalogIds: [
      "glitter-shift",
      "sauna-disco",
      "rooftop-season",
      "queen-bee-boogie",
      "rewind-the-night",
      "sangeet-till-sunrise",
      "call-me-on-the-weekend",
      "samba-de-terraco",
    ],
  },
  {
    playlistId: "dinner",
    name: "Dinner and speeches",
    catalogIds: ["honey-on-the-wire", "minuit-a-marseille", "slow-dance-in-the-pantry", "bla-time"],
  },
  {
    playlistId: "after-hours",
    name: "After hours",
    // The first song is explicit.
    catalogIds: ["last-call-lullaby", "night-bus-serenade", "one-more-song", "lights-up"],
  },
];
