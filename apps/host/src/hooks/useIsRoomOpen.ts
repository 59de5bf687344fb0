import { useRoomSession } from "~/room/roomHooks";

export function useIsRoomOpen(): boolean {
  return useRoomSession((state) => state.status === "open");
}
