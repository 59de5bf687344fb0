import { getRemainingRequestCount } from "@aux-populi/room-client";

import { useRoomState } from "./useRoomClient";

export function useCanRequest(): boolean {
  return useRoomState(
    (state, { status }) =>
      status === "online" &&
      !state.room.settings.areRequestsPaused &&
      getRemainingRequestCount(state) > 0,
  );
}
