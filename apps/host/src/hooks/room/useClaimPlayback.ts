import { useRoomActions } from "~/room/roomHooks";

import { useRoomMutation } from "./useRoomMutation";

export function useClaimPlayback(): () => void {
  const { claimPlayback } = useRoomActions();
  const { mutate } = useRoomMutation("Couldn't move the music to this phone.", claimPlayback);
  return () => mutate();
}
