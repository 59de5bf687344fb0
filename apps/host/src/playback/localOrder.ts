import type { SkipReason, Track } from "@aux-populi/api";
import { getCurrentTrack, getUpcomingTracks, type RoomState } from "@aux-populi/room-client";

/** A change of track that the phone made and the server has not acknowledged. */
export interface Advance {
  endedTrackId: string;
  reason: SkipReason;
  /** The whole record, because a later snapshot omits a track that was removed meanwhile. */
  startedTrack: Track | null;
}

/** Returns the track that belongs on the player. Unreported advances outrank the server. */
export function getLocalCurrentTrack(state: RoomState, advances: Advance[]): Track | null {
  const lastAdvance = advances.at(-1);
  return lastAdvance ? lastAdvance.startedTrack : getCurrentTrack(state);
}

/** Returns the server's last order without the tracks that the phone has started since. */
export function getLocalUpcomingTracks(state: RoomState, advances: Advance[]): Track[] {
  const startedTrackIds = new Set(advances.map((advance) => advance.startedTrack?.id));
  return getUpcomingTracks(state).filter((track) => !startedTrackIds.has(track.id));
}
