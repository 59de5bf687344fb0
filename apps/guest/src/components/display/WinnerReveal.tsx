import type { Battle } from "@aux-populi/api";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";

import { useContender } from "../../hooks/useContender";
import { useRoomStore } from "../../hooks/useRoomClient";
import { Artwork } from "../shared/Artwork";

export const revealDurationMs = 6000;

/** Covers its parent for a few seconds after a battle is decided. */
export function WinnerReveal(): ReactElement {
  const battle = useRoomStore(({ battleResult }) => battleResult);
  const [dismissedBattle, setDismissedBattle] = useState<Battle | null>(null);

  useEffect(() => {
    const timer = window.setTimeout(() => setDismissedBattle(battle), revealDurationMs);
    return () => window.clearTimeout(timer);
  }, [battle]);

  return (
    <div role="status">
      {battle?.winnerTrackId && battle !== dismissedBattle && (
        <Winner battle={battle} trackId={battle.winnerTrackId} />
      )}
    </div>
  );
}

function Winner({ battle, trackId }: { battle: Battle; trackId: string }): ReactNode {
  const winner = useContender(battle, trackId);
  if (!winner) return null;
  const { votesA, votesB } = battle;
  return (
    <div className="absolute -inset-1 flex animate-pop items-center gap-10 rounded-[2.25rem] bg-accent px-10 text-background">
      <Artwork
        artworkUrl={winner.track.artworkUrl}
        size="large"
        className="size-[17rem] -rotate-3 rounded-[1.75rem] shadow-2xl ring-[0.3rem] ring-background"
      />
      <div className="display-type min-w-0 flex-1">
        <p className="text-title">
          {votesA === votesB
            ? "🏆 Wins the tie, requested first"
            : `🏆 Wins ${Math.max(votesA, votesB)} to ${Math.min(votesA, votesB)}`}
        </p>
        <p
          dir="auto"
          className="my-3 line-clamp-3 break-words text-left text-[3.75rem] leading-[1.1]"
        >
          {winner.track.title}
        </p>
        <p className="flex gap-3 text-title leading-snug">
          <bdi className="truncate">{winner.requesterName}</bdi>
          <span className="shrink-0">{winner.streakLabel}</span>
        </p>
      </div>
    </div>
  );
}
