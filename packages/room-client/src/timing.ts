import { formatDuration } from "./formatting";
import type { RoomState } from "./roomState";
import type { RoomStoreState } from "./roomStore";
import { getCurrentTrack, getUpcomingTracks } from "./selectors";

/** Returns the server's current time in epoch milliseconds, whatever this device's clock says. */
export function getServerTimeMs({ clockOffsetMs }: Pick<RoomStoreState, "clockOffsetMs">): number {
  return Date.now() + clockOffsetMs;
}

/** Returns the position in the current track, interpolated from the host's last report. */
export function getPositionMs(state: RoomState, serverTimeMs: number): number {
  const track = getCurrentTrack(state);
  if (!track) return 0;
  const { isPlaying, positionMs, positionReportedAt } = state.room;
  const elapsedMs = isPlaying ? Math.max(serverTimeMs - Date.parse(positionReportedAt), 0) : 0;
  return Math.min(positionMs + elapsedMs, track.durationMs || Infinity);
}

/** Returns the time until the open battle closes, or null if it has no closing position. */
export function getBattleRemainingMs({ battle }: RoomState, positionMs: number): number | null {
  if (battle?.status !== "open" || battle.closingPositionMs === null) return null;
  return Math.max(battle.closingPositionMs - positionMs, 0);
}

/** Returns the label of the battle's countdown at `positionMs` of the current track. */
export function formatBattleDeadline(state: RoomState, positionMs: number): string {
  if (state.battle?.status === "decided") return "Voting closed";
  const remainingMs = getBattleRemainingMs(state, positionMs);
  if (remainingMs === null) return "Voting open";
  if (!state.room.isPlaying) return `Paused at ${formatDuration(remainingMs)}`;
  return remainingMs === 0 ? "Last votes!" : `Closes in ${formatDuration(remainingMs)}`;
}

/** Returns the duration of everything that plays before `trackId`, or null if it is not upcoming. */
export function getWaitEstimateMs(
  state: RoomState,
  trackId: string,
  positionMs: number,
): number | null {
  const upcomingTracks = getUpcomingTracks(state);
  const index = upcomingTracks.findIndex((track) => track.id === trackId);
  if (index < 0) return null;
  const remainingMs = Math.max((getCurrentTrack(state)?.durationMs ?? 0) - positionMs, 0);
  return upcomingTracks.slice(0, index).reduce((sum, track) => sum + track.durationMs, remainingMs);
}
