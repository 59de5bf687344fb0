import { getFailureCode, type FailureCode } from "@aux-populi/api";

import { showErrorToast } from "~/components/shared";

const failureMessages: Partial<Record<FailureCode, string>> = {
  timeout: "The server took too long to answer.",
  offline: "Can't reach the server. Check your connection.",
  unavailable: "The server is busy right now.",
  rate_limited: "Too many tries. Wait a few minutes.",
  too_large: "That's more text than the server accepts.",
  invalid_email: "Enter an email address like you@example.com.",
  password_too_short: "Use at least 8 characters.",
  password_too_long: "That password is too long. Try a shorter one.",
  email_taken: "This email already has an account. Sign in instead.",
  invalid_credentials: "That email and password don't match.",
  invalid_reset_code: "That code is wrong or has expired.",
  mail_unavailable: "This server can't send email right now.",
  invalid_receipt: "The server couldn't verify your purchase.",
  billing_unavailable: "This server can't verify store purchases.",
  name_empty: "Give your room a name.",
  name_too_long: "That name is too long. Use up to 40 characters.",
};

export function getCodeMessage(code: FailureCode): string {
  return failureMessages[code] ?? "Something went wrong.";
}

/** Shows why an API call failed. An expired session is explained by the Sign in screen instead. */
export function showFailureToast(error: unknown, onRetry: () => void): void {
  const code = getFailureCode(error);
  if (code !== "unauthorized") showErrorToast(getCodeMessage(code), onRetry);
}
