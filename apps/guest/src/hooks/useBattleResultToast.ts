import { getTrack, isolateText } from "@aux-populi/room-client";
import { useEffect } from "react";

import { showToast } from "../stores/toast";
import { useRoomClient } from "./useRoomClient";

/** Announces each winner, also on another tab and when a skip replaces the battle at once. */
export function useBattleResultToast(): void {
  const { store } = useRoomClient();
  useEffect(
    () =>
      store.subscribe(({ battleResult, roomState }, previous) => {
        if (!roomState || !battleResult || battleResult === previous.battleResult) return;
        const winner = getTrack(roomState, battleResult.winnerTrackId);
        if (!winner) return;
        const subject = winner.requestedBy === roomState.viewer.guestId ? "Your song " : "";
        showToast({
          emoji: "🏆",
          message: `${subject}${isolateText(winner.title)} wins the battle!`,
        });
      }),
    [store],
  );
}
