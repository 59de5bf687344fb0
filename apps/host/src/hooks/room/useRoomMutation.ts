import { type FailureCode, getFailureCode } from "@aux-populi/api";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { showErrorToast } from "~/components/shared";

/** Rejections that a retry cannot change. */
const rejectionMessages: Partial<Record<FailureCode, string>> = {
  song_queued: "That song is already in the queue.",
  song_playing: "That song is playing right now.",
  queue_full: "The queue is full. Remove a few songs first.",
  track_not_found: "That song has already left the queue.",
  track_not_queued: "That song has already left the queue.",
  guest_not_found: "That guest has already left.",
};

/** Returns a mutation whose failure shows `failureMessage` in a toast with Retry. */
export function useRoomMutation<Input = void>(
  failureMessage: string,
  mutationFn: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const mutation: UseMutationResult<unknown, Error, Input> = useMutation({
    mutationFn,
    onError(error, input) {
      const rejectionMessage = rejectionMessages[getFailureCode(error)];
      if (rejectionMessage) showErrorToast(rejectionMessage);
      else showErrorToast(failureMessage, () => mutation.mutate(input));
    },
  });
  return mutation;
}
