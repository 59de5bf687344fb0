import { showToast } from "~/components/shared";
import { useApi } from "~/providers/SessionProvider";
import { useRoomDefaults } from "~/room/roomHooks";

import { useRetryableMutation, type RetryableMutation } from "./useRetryableMutation";
import { useSignOut } from "./useSignOut";

export function useDeleteAccount(): RetryableMutation {
  const api = useApi();
  const signOut = useSignOut();
  const resetDefaults = useRoomDefaults((defaults) => defaults.resetDefaults);
  return useRetryableMutation(async () => {
    await api.DELETE("/account");
    await signOut.mutateAsync();
    resetDefaults();
    showToast("👋", "Your account has been deleted.");
  });
}
