import type { CloseReason } from "@aux-populi/room-client";

import { showToast } from "~/components/shared";

const roomEndMessages: Partial<Record<CloseReason, string>> = {
  ended: "That's a wrap. The room has ended.",
  expired: "Your room closed after 24 hours.",
  roomNotFound: "That room is no longer open.",
};

export function showRoomEndToast(reason: CloseReason): void {
  const message = roomEndMessages[reason];
  if (message) showToast("🌙", message);
}
