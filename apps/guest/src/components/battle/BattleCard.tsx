import type { Battle } from "@aux-populi/api";
import { getBattleTally } from "@aux-populi/room-client";
import clsx from "clsx";
import type { ReactElement } from "react";
import { IoCheckmark } from "react-icons/io5";

import { useCastVote } from "../../hooks/useCastVote";
import { useContender } from "../../hooks/useContender";
import { useIsOnline } from "../../hooks/useRoomClient";
import { useVoteTally } from "../../hooks/useVoteTally";
import { Button } from "../shared/Button";
import { ContenderSummary, RemovedContender } from "./ContenderSummary";

export function BattleCard({ battle, trackId }: { battle: Battle; trackId: string }): ReactElement {
  const contender = useContender(battle, trackId);
  const isOnline = useIsOnline();
  const castVote = useCastVote();
  const { isVoted } = useVoteTally((state, votes) => getBattleTally(state, votes, trackId));
  if (!contender) return <RemovedContender />;

  const { track, outcome } = contender;
  const isHighlighted = outcome === "undecided" ? isVoted : outcome === "won";
  const highlightClass = trackId === battle.trackAId ? "border-primary" : "border-secondary";
  return (
    <article
      aria-label={track.title}
      className={clsx(
        "min-w-0 animate-rise rounded-card border-2 bg-surface p-2",
        isHighlighted ? highlightClass : "border-transparent",
      )}
    >
      <ContenderSummary contender={contender} />
      {outcome === "undecided" ? (
        <Button
          variant={isVoted ? "filled" : "quiet"}
          size="count"
          className="mt-2 w-full"
          aria-label={isVoted ? `Your pick: ${track.title}` : `Vote for ${track.title}`}
          aria-pressed={isVoted}
          disabled={!isOnline}
          onClick={() => castVote({ battleId: battle.id, trackId, isVoted: !isVoted })}
        >
          {isVoted && <IoCheckmark aria-hidden />}
          {isVoted ? "Your pick" : "Vote"}
        </Button>
      ) : (
        <p
          className={clsx(
            "display-type mt-2 flex h-target items-center justify-center",
            outcome === "won" ? "animate-pop text-action text-secondary" : "text-muted",
          )}
        >
          {outcome === "won" ? "Winner" : "Knocked out"}
        </p>
      )}
    </article>
  );
}
