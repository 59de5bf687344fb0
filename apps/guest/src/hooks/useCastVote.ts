import type { VotePayload } from "@aux-populi/api";

import { showFailureToast } from "../stores/toast";
import { useRoomClient } from "./useRoomClient";

export function useCastVote(): (vote: VotePayload) => void {
  const client = useRoomClient();
  return (vote) => {
    // Safari has no Vibration API.
    navigator.vibrate?.(10);
    client.castVote(vote).catch((error: unknown) => showFailureToast("Vote not counted.", error));
  };
}
