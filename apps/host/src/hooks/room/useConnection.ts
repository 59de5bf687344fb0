import { useRoomStore } from "~/room/roomHooks";

/** False while room commands would be rejected. Playback controls work regardless. */
export function useIsOnline(): boolean {
  return useRoomStore((state) => state.status === "online");
}

/** True until the first connection attempt delivers a snapshot or fails. */
export function useIsConnecting(): boolean {
  return useRoomStore((state) => state.status === "connecting");
}

/** True from a failed or lost connection until the next snapshot. */
export function useIsReconnecting(): boolean {
  return useRoomStore((state) => state.status === "reconnecting");
}
