import { getResponseData } from "@aux-populi/api";
import { useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "~/api/queryKeys";
import { submitReceipt } from "~/api/receipts";
import { showToast } from "~/components/shared";
import { useServices } from "~/providers/ServicesProvider";
import { useApi } from "~/providers/SessionProvider";

import { useRetryableMutation, type RetryableMutation } from "./useRetryableMutation";

/** Asks the store, then the account, which holds a pass that an operator granted. */
export function useRestorePass(onRestored: () => void): RetryableMutation {
  const api = useApi();
  const { billing } = useServices();
  const queryClient = useQueryClient();

  return useRetryableMutation(async () => {
    const pass = await billing.restore();
    const account =
      (await submitReceipt(api, pass)) ?? (await getResponseData(api.GET("/account")));
    queryClient.setQueryData(queryKeys.account, account);
    if (!account.passActive) return showToast("🔍", "No Party Pass found to restore.");
    showToast("🎟️", "Your Party Pass is restored.");
    onRestored();
  });
}
