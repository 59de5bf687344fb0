import { useRoomActions } from "~/room/roomHooks";

import { useRoomMutation } from "./useRoomMutation";

export function useUnblockSong(): (catalogId: string) => void {
  const { sendCommand } = useRoomActions();
  return useRoomMutation("Couldn't unblock that song.", (catalogId: string) =>
    sendCommand("unblock", { catalogId }),
  ).mutate;
}
