import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { queryKeys } from "~/api/queryKeys";
import { showRoomEndToast } from "~/components/room/roomEndToast";
import { useRoomSession, useRoomSessionActions } from "~/room/roomHooks";

import { useEntryRoute } from "./useEntryRoute";
import { useOpenRoom } from "./useOpenRoom";

/** Keeps this phone's room session and the account's open room in step. */
export function useRoomLifecycle(): void {
  const queryClient = useQueryClient();
  const { data: room } = useOpenRoom();
  const canHostRoom = useEntryRoute() === "/";
  const { openRoom } = useRoomSessionActions();
  const endReason = useRoomSession((state) => state.endReason);

  useEffect(() => {
    if (room && canHostRoom) openRoom(room);
  }, [room, canHostRoom, openRoom]);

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
