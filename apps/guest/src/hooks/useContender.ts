import type { Battle, Track } from "@aux-populi/api";
import { formatStreak, getRequesterName, getTrack, type RoomState } from "@aux-populi/room-client";
import { useShallow } from "zustand/react/shallow";

import { useRoomState } from "./useRoomClient";

export interface Contender {
  track: Track;
  requesterName: string;
  /** Empty without a streak. */
  streakLabel: string;
  outcome: "undecided" | "won" | "lost";
}

/** Describes one of the two tracks of `battle`. Returns null once that track is removed. */
export function useContender(battle: Battle, trackId: string): Contender | null {
  return useRoomState(
    useShallow((state: RoomState): Contender | null => {
      const track = getTrack(state, trackId);
      if (!track) return null;
      const streak = state.guests[track.requestedBy]?.streak ?? 0;
      // If the host removes the winner before it starts, the other track plays.
      const hasWon = battle.winnerTrackId === trackId || !getTrack(state, battle.winnerTrackId);
      const result = hasWon ? "won" : "lost";
      return {
        track,
        requesterName: getRequesterName(state, track),
        streakLabel: streak > 0 ? formatStreak(streak) : "",
        outcome: battle.status === "open" ? "undecided" : result,
      };
    }),
  );
}
