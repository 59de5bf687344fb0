import { getFailureCode } from "@aux-populi/api";
import { create } from "zustand";

import { getCommandFailureReason } from "../messages/commandFailures";

export interface Toast {
  emoji: string;
  message: string;
}

const toastDurationMs = 4000;
let dismissTimer: number | undefined;

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function dismissToast(): void {
  window.clearTimeout(dismissTimer);
  useToastStore.setState({ toast: null });
}

/** Replaces the visible toast. */
export function showToast(toast: Toast): void {
  window.clearTimeout(dismissTimer);
  dismissTimer = window.setTimeout(dismissToast, toastDurationMs);
  useToastStore.setState({ toast });
}

/** Shows `summary`, followed by the reason for `error`. */
export function showFailureToast(summary: string, error: unknown): void {
  showToast({
    emoji: "💫",
    message: `${summary} ${getCommandFailureReason(getFailureCode(error))}.`,
  });
}
