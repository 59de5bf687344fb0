import { playHaptic } from "~/components/shared";
import { useRoomActions } from "~/room/roomHooks";

import { useRoomMutation } from "./useRoomMutation";

export function useKickGuest(): (guestId: string) => void {
  const { sendCommand } = useRoomActions();
  return useRoomMutation("Couldn't kick that guest.", async (guestId: string) => {
    await sendCommand("kick", { guestId });
    playHaptic("impact");
  }).mutate;
}
