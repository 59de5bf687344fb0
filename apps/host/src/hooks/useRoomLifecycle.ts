import type { CloseReason } from "@aux-populi/room-client";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { queryKeys } from "~/api/queryKeys";
import { showToast } from "~/components/shared";
import { useRoomSession, useRoomSessionActions } from "~/room/roomHooks";

import { useOpenRoom } from "./useOpenRoom";

const roomEndMessages: Partial<Record<CloseReason, string>> = {
  ended: "That's a wrap. The room has ended.",
  expired: "Your room closed after 24 hours.",
  roomNotFound: "That room is no longer open.",
};

export function showRoomEndToast(reason: CloseReason): void {
  const message = roomEndMessages[reason];
  if (message) showToast("🌙", message);
}

/** Keeps this phone's room session and the account's open room in step. */
export function useRoomLifecycle(): void {
  const queryClient = useQueryClient();
  const { data: room, isEnabled } = useOpenRoom();
  const { openRoom } = useRoomSessionActions();
  const endReason = useRoomSession((state) => state.endReason);

  useEffect(() => {
    if (room && isEnabled) openRoom(room);
  }, [room, isEnabled, openRoom]);

  useEffect(() => {
    if (!endReason) return;
    queryClient.setQueryData(queryKeys.openRoom, null);
    showRoomEndToast(endReason);
    // If the token is no longer valid, this request ends the session.
    if (endReason === "invalidToken") {
      void queryClient.refetchQueries({ queryKey: queryKeys.account, exact: true });
    }
  }, [endReason, queryClient]);
}
