import type { Track } from "@aux-populi/api";

import { useRoomState } from "./useRoomClient";

/** Returns whether `track` takes Voting-mode votes. Seeds and fallback tracks have a fixed rank. */
export function useIsVotable(track: Track | undefined): boolean {
  const isVotingMode = useRoomState(({ room }) => room.mode === "voting");
  return isVotingMode && track?.status === "queued" && !track.isSeed && !track.isFallback;
}
