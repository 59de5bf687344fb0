import type { Track } from "@aux-populi/api";
import {
  getCurrentTrack,
  getRequesterName,
  isolateText,
  type RoomState,
} from "@aux-populi/room-client";
import { useShallow } from "zustand/react/shallow";

import { useRoomState } from "./useRoomClient";

interface NowPlaying {
  /** Null in an idle room. */
  track: Track | null;
  label: string;
  title: string;
  /** Who requested the track, or what an idle room waits for. */
  detail: string;
}

function describeNowPlaying(state: RoomState): NowPlaying {
  const track = getCurrentTrack(state);
  const { isPlaying } = state.room;
  const label = isPlaying ? "Now playing" : "Paused";
  if (!track) {
    return isPlaying
      ? { track, label, title: "Nothing yet", detail: "The first request plays right away." }
      : { track, label, title: "Starting soon", detail: "Get your requests in early." };
  }
  const isOwn = track.requestedBy === state.viewer.guestId;
  const requesterName = isOwn ? "you" : isolateText(getRequesterName(state, track));
  return { track, label, title: track.title, detail: `from ${requesterName}` };
}

export function useNowPlaying(): NowPlaying {
  return useRoomState(useShallow(describeNowPlaying));
}
