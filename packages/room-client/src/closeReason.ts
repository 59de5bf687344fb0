import type { CloseCode } from "@aux-populi/api";

const closeReasons = {
  4500: "kicked",
  4501: "ended",
  4502: "expired",
  4504: "roomNotFound",
  4505: "invalidToken",
  4506: "left",
} as const satisfies Partial<Record<CloseCode, string>>;

/** Why the server closed the connection permanently. */
export type CloseReason = (typeof closeReasons)[keyof typeof closeReasons];

/** Returns null for a code after which the client reconnects. */
export function getCloseReason(closeCode: number): CloseReason | null {
  if (closeCode < 4500) return null;
  return (closeReasons as Record<number, CloseReason>)[closeCode] ?? "ended";
}
