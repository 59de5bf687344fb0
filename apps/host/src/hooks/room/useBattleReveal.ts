import { getRequesterName, getTrack, isolateText } from "@aux-populi/room-client";
import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { playHaptic } from "~/components/shared";
import { useRoomState, useRoomStore } from "~/room/roomHooks";

const revealDurationMs = 4000;

interface BattleReveal {
  headline: string;
  songTitle: string;
  catalogId: string;
}

/** Returns the result of a battle for a few seconds after it is decided. */
export function useBattleReveal(): BattleReveal | null {
  const result = useRoomStore((state) => state.battleResult);
  const [revealedBattleId, setRevealedBattleId] = useState(result?.id);
  const battle = result?.id === revealedBattleId ? null : result;
  const winner = useRoomState((state) => getTrack(state, battle?.winnerTrackId));
  const winnerName = useRoomState((state) => winner && getRequesterName(state, winner));
  const headline =
    battle &&
    winnerName &&
    `${isolateText(winnerName)} wins ${formatScore(battle.votesA, battle.votesB)}`;

  useEffect(() => {
    if (!battle || !headline) return;
    playHaptic("success");
    AccessibilityInfo.announceForAccessibility(headline);
    const timer = setTimeout(() => setRevealedBattleId(battle.id), revealDurationMs);
    return () => clearTimeout(timer);
  }, [battle, headline]);

  if (!headline || !winner) return null;
  return { headline, songTitle: winner.title, catalogId: winner.catalogId };
}

function formatScore(votesA: number, votesB: number): string {
  if (votesA === votesB) return "the tie";
  return `${Math.max(votesA, votesB)}–${Math.min(votesA, votesB)}`;
}
