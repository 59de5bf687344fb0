import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { showFailureToast } from "~/api/failureMessages";

export type RetryableMutation = UseMutationResult<void, Error, void>;

/** Returns a mutation whose failure shows a toast with Retry. */
export function useRetryableMutation(mutationFn: () => Promise<void>): RetryableMutation {
  const mutation: RetryableMutation = useMutation({
    mutationFn,
    onError: (error) => showFailureToast(error, () => mutation.mutate()),
  });
  return mutation;
}
