import type { VotePayload } from "@aux-populi/api";
import type { RoomState, VoteTally } from "@aux-populi/room-client";

import { useRoomState } from "./useRoomClient";

/** Selects a tally that includes the viewer's unacknowledged votes. */
export function useVoteTally(
  getTally: (state: RoomState, pendingVotes: VotePayload[]) => VoteTally,
): VoteTally {
  return {
    votes: useRoomState((state, { pendingVotes }) => getTally(state, pendingVotes).votes),
    isVoted: useRoomState((state, { pendingVotes }) => getTally(state, pendingVotes).isVoted),
  };
}
