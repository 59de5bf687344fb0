import type { Room, Snapshot, Track } from "@aux-populi/api";
import {
  buildBattle,
  buildGuest,
  buildRoom,
  buildSnapshot,
  buildTrack,
} from "@aux-populi/room-client/src/test";

import { fakeSongs } from "../music/fakeCatalog";

/** Builds a track of a song that the fake music service can play. Its id is the `catalogId`. */
export function buildLibraryTrack(catalogId: string, overrides: Partial<Track> = {}): Track {
  const song = fakeSongs.find((candidate) => candidate.catalogId === catalogId);
  if (!song) throw new Error(`build library track: unknown catalogId=${catalogId}`);
  const { title, artist, durationMs } = song;
  return buildTrack(catalogId, { catalogId, title, artist, durationMs, ...overrides });
}

/** Midnight Postcard plays. Orbit Me, Kitchen Disco and Limelight wait, with 5, 3 and 1 votes. */
export function buildPartySnapshot(room: Partial<Room> = {}): Snapshot {
  return buildSnapshot({
    room: buildRoom({ nowPlayingId: "midnight-postcard", nextTrackId: "orbit-me", ...room }),
    guests: ["Maya", "Theo", "Priya"].map((name) => buildGuest(name)),
    tracks: [
      buildLibraryTrack("midnight-postcard", { status: "playing", requestedBy: "Maya" }),
      buildLibraryTrack("orbit-me", { requestedBy: "Theo", votes: 5, priority: 5 }),
      buildLibraryTrack("kitchen-disco", { requestedBy: "Priya", votes: 3, priority: 3 }),
      buildLibraryTrack("limelight", { votes: 1, priority: 1 }),
    ],
  });
}

/** The same party in Battle mode, where Orbit Me leads Kitchen Disco by 4 votes to 2. */
export function buildBattleSnapshot(): Snapshot {
  const snapshot = buildPartySnapshot({ mode: "battle", battleId: "battle" });
  const battle = buildBattle({
    trackAId: "orbit-me",
    trackBId: "kitchen-disco",
    votesA: 4,
    votesB: 2,
    closingPositionMs: 195_000,
  });
  const tracks = snapshot.tracks.map((track): Track =>
    [battle.trackAId, battle.trackBId].includes(track.id)
      ? { ...track, status: "battling" }
      : track,
  );
  return { ...snapshot, battle, tracks };
}
