import type { Song } from "@aux-populi/api";
import { getCurrentTrack, isolateText } from "@aux-populi/room-client";
import { useState } from "react";

import { showFailureToast, showToast } from "../stores/toast";
import { useRoomClient } from "./useRoomClient";

interface RequestAction {
  isRequesting: boolean;
  requestSong: () => Promise<void>;
}

export function useRequestSong({ catalogId, title }: Song): RequestAction {
  const client = useRoomClient();
  const [isRequesting, setIsRequesting] = useState(false);

  async function requestSong(): Promise<void> {
    if (isRequesting) return;
    setIsRequesting(true);
    try {
      await client.sendCommand("request", { catalogId });
      const { roomState } = client.store.getState();
      const isCurrent = roomState && getCurrentTrack(roomState)?.catalogId === catalogId;
      const outcome = isCurrent ? "is on now" : "is in the queue";
      showToast({ emoji: "🎉", message: `${isolateText(title)} ${outcome}.` });
    } catch (error) {
      showFailureToast("Couldn't request that.", error);
    } finally {
      setIsRequesting(false);
    }
  }

  return { isRequesting, requestSong };
}
