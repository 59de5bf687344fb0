import { formatDuration, getBattleRemainingMs, type RoomState } from "@aux-populi/room-client";
import type { ReactElement } from "react";
import { IoTimeOutline } from "react-icons/io5";

import { usePlaybackValue } from "../../hooks/usePlaybackValue";
import { Chip } from "../shared/Chip";

export function BattleCountdown(): ReactElement {
  const label = usePlaybackValue(describeDeadline);
  return (
    <Chip>
      <IoTimeOutline aria-hidden className="size-[1.25em]" />
      <span role="timer" className="tabular-nums">
        {label}
      </span>
    </Chip>
  );
}

function describeDeadline(state: RoomState, positionMs: number): string {
  if (state.battle?.status === "decided") return "Voting closed";
  const remainingMs = getBattleRemainingMs(state, positionMs);
  if (remainingMs === null) return "Voting open";
  if (!state.room.isPlaying) return `Paused at ${formatDuration(remainingMs)}`;
  return remainingMs === 0 ? "Last votes!" : `Closes in ${formatDuration(remainingMs)}`;
}
