import { playHaptic, showToast } from "~/components/shared";
import { useRoomActions } from "~/room/roomHooks";

import { useRoomMutation } from "./useRoomMutation";

export interface TrackRemoval {
  trackId: string;
  shouldBlock: boolean;
}

export function useRemoveTrack(): (removal: TrackRemoval) => void {
  const { sendCommand } = useRoomActions();
  return useRoomMutation("Couldn't remove that song.", async (removal: TrackRemoval) => {
    playHaptic("impact");
    await sendCommand("remove", removal);
    if (removal.shouldBlock) showToast("🚫", "Blocked. You can undo that in Settings.");
  }).mutate;
}
