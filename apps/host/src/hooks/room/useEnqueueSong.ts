import { playHaptic, showToast } from "~/components/shared";
import { useRoomActions } from "~/room/roomHooks";
import type { LibrarySong } from "~/services/music/MusicService";
import { toWireSong } from "~/services/music/toWireSong";

import { useRoomMutation } from "./useRoomMutation";

export interface SongAddition {
  song: LibrarySong;
  kind: "seed" | "pick";
}

export function useEnqueueSong(): (addition: SongAddition) => void {
  const { sendCommand } = useRoomActions();
  return useRoomMutation("Couldn't add that song.", async ({ song, kind }: SongAddition) => {
    await sendCommand("enqueue", { song: toWireSong(song), kind });
    playHaptic("success");
    showToast("🎶", kind === "seed" ? "Added ahead of the requests." : "Added to the queue.");
  }).mutate;
}
