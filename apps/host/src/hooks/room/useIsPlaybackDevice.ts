import { usePlayback } from "~/room/roomHooks";

/** False while another of the host's devices controls playback. */
export function useIsPlaybackDevice(): boolean {
  return usePlayback(({ problem }) => problem !== "otherDevice");
}
