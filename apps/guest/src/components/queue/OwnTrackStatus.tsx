import {
  formatMinutes,
  getQueue,
  getWaitEstimateMs,
  type RoomState,
} from "@aux-populi/room-client";
import type { ReactElement } from "react";

import { usePlaybackSelector } from "../../hooks/usePlaybackSelector";
import { SongStatus } from "../shared/SongRow";

export function OwnTrackStatus({ trackId }: { trackId: string }): ReactElement {
  const wait = usePlaybackSelector((state, positionMs) => describeWait(state, trackId, positionMs));
  return <SongStatus>{wait ? `Yours · ${wait}` : "Yours"}</SongStatus>;
}

function describeWait(state: RoomState, trackId: string, positionMs: number): string | null {
  const { mode, nextTrackId } = state.room;
  if (state.tracks[trackId]?.status === "battling") return "in the battle";
  if (trackId === nextTrackId) return "up next";
  if (mode === "battle") {
    const index = getQueue(state).findIndex((track) => track.id === trackId);
    return index < 0 ? null : index === 0 ? "first in line" : `#${index + 1} in line`;
  }
  const waitMs = getWaitEstimateMs(state, trackId, positionMs);
  if (waitMs === null) return null;
  return `${mode === "voting" ? "in about" : "in"} ${formatMinutes(waitMs)}`;
}
