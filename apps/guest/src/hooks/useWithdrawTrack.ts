import type { Track } from "@aux-populi/api";
import { isolateText } from "@aux-populi/room-client";

import { showFailureToast, showToast } from "../stores/toast";
import { useRoomClient } from "./useRoomClient";

export function useWithdrawTrack(): (track: Track) => void {
  const client = useRoomClient();
  return ({ id, title }) => {
    client.sendCommand("withdraw", { trackId: id }).then(
      () => showToast({ emoji: "↩️", message: `${isolateText(title)} left the queue.` }),
      (error: unknown) => showFailureToast("Couldn't withdraw that.", error),
    );
  };
}
