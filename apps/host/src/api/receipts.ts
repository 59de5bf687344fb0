import { getFailureCode, getResponseData, type ApiClient, type HostAccount } from "@aux-populi/api";
import withTimeout from "p-timeout";

import { inactivePass, type Billing, type PassStatus } from "~/services/Billing";

const storeTimeoutMs = 3_000;

/** Sends the receipt of `pass` to the server. Resolves with null if `pass` is not active. */
export async function submitReceipt(api: ApiClient, pass: PassStatus): Promise<HostAccount | null> {
  if (!pass.active || !pass.receipt) return null;
  return getResponseData(api.POST("/account/receipt", { body: { receipt: pass.receipt } }));
}

/**
 * Sends the store's current receipt, so that a renewal counts. A store that does not respond or a
 * refused receipt must not block the host, so both resolve with null.
 */
export async function syncReceipt(api: ApiClient, billing: Billing): Promise<HostAccount | null> {
  const pass = await withTimeout(billing.status(), storeTimeoutMs).catch(() => inactivePass);
  try {
    return await submitReceipt(api, pass);
  } catch (error) {
    const code = getFailureCode(error);
    if (code === "invalid_receipt" || code === "billing_unavailable") return null;
    throw error;
  }
}
