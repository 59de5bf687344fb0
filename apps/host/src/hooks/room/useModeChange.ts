import type { Mode } from "@aux-populi/api";

import { playHaptic } from "~/components/shared";
import { useRoomActions, useRoomState } from "~/room/roomHooks";

import { useRoomMutation } from "./useRoomMutation";

/** Returns the mode that the host chose last, which may still be pending, and its setter. */
export function useModeChange(): [Mode, (mode: Mode) => void] {
  const { sendCommand } = useRoomActions();
  const storedMode = useRoomState(({ room }) => room.pendingMode ?? room.mode);
  const mutation = useRoomMutation("Couldn't change the mode.", (mode: Mode) => {
    playHaptic("selection");
    return sendCommand("modeChange", { mode });
  });
  return [mutation.isPending ? mutation.variables : storedMode, mutation.mutate];
}
