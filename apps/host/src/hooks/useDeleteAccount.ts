import { showToast } from "~/components/shared";
import { useApi } from "~/providers/SessionProvider";

import { useRetryableMutation, type RetryableMutation } from "./useRetryableMutation";
import { useSignOut } from "./useSignOut";

export function useDeleteAccount(): RetryableMutation {
  const api = useApi();
  const signOut = useSignOut();
  return useRetryableMutation(async () => {
    await api.DELETE("/account");
    await signOut.mutateAsync();
    showToast("👋", "Your account has been deleted.");
  });
}
