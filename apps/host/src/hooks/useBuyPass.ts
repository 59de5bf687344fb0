import { RequestError } from "@aux-populi/api";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { queryKeys } from "~/api/queryKeys";
import { submitReceipt } from "~/api/receipts";
import { playHaptic, showToast } from "~/components/shared";
import { useServices } from "~/providers/ServicesProvider";
import { useApi } from "~/providers/SessionProvider";
import { PurchaseCancelledError } from "~/services/Billing";

/** Returns the text that a host sees when `useBuyPass` fails. */
export function getPurchaseFailureMessage(error: Error): string {
  if (error instanceof PurchaseCancelledError) return "Purchase cancelled. You weren't charged.";
  if (error instanceof RequestError) {
    return "You've paid, but we couldn't activate your pass. Retrying won't charge you again.";
  }
  return "The purchase didn't go through.";
}

export function useBuyPass(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { billing } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn() {
      // A purchase whose receipt never reached the server must not be charged again.
      const currentPass = await billing.status();
      const pass = currentPass.active ? currentPass : await billing.buy();
      const account = await submitReceipt(api, pass);
      if (!account?.passActive) throw new Error("buy pass: the purchased pass is not active");
      queryClient.setQueryData(queryKeys.account, account);
      playHaptic("success");
      showToast("🎟️", "Your Party Pass is active.");
    },
  });
}
