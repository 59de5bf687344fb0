import { getFailureCode } from "@aux-populi/api";
import { useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "~/api/queryKeys";
import { showRoomEndToast } from "~/components/room/roomEndToast";
import { useApi } from "~/providers/SessionProvider";
import { useOpenRoomState, useRoomSessionActions } from "~/room/roomHooks";

import { useRetryableMutation, type RetryableMutation } from "./useRetryableMutation";

/** Erases the open room. The route guard then leads from its screens to Home. */
export function useEndRoom(onEnded?: () => void): RetryableMutation {
  const api = useApi();
  const queryClient = useQueryClient();
  const { closeRoom } = useRoomSessionActions();
  const code = useOpenRoomState((state) => state.room.code);

  return useRetryableMutation(async () => {
    if (code === null) return;
    try {
      await api.DELETE("/rooms/{code}", { params: { path: { code } } });
    } catch (error) {
      // The response to an earlier attempt was lost, or the room has just expired.
      if (getFailureCode(error) !== "room_not_found") throw error;
    }
    await queryClient.cancelQueries({ queryKey: queryKeys.openRoom });
    queryClient.setQueryData(queryKeys.openRoom, null);
    closeRoom();
    showRoomEndToast("ended");
    onEnded?.();
  });
}
