import type { Battle } from "@aux-populi/api";
import { getBattleTally } from "@aux-populi/room-client";
import clsx from "clsx";
import type { ReactElement } from "react";

import { useVoteTally } from "../../hooks/useVoteTally";

const segmentClass =
  "h-[0.64em] min-w-[0.64em] rounded-full transition-[width] duration-500 ease-spring";

interface BattleBarProps {
  battle: Battle;
  /** Sets the font size, from which the bar's height derives. */
  className: string;
}

export function BattleBar({ battle, className }: BattleBarProps): ReactElement {
  const votesA = useVoteTally((state, votes) =>
    getBattleTally(state, votes, battle.trackAId),
  ).votes;
  const votesB = useVoteTally((state, votes) =>
    getBattleTally(state, votes, battle.trackBId),
  ).votes;
  const percentageA = votesA + votesB === 0 ? 50 : (100 * votesA) / (votesA + votesB);
  return (
    <div
      role="img"
      aria-label={`Votes: ${votesA} to ${votesB}`}
      className={clsx("display-type flex items-center gap-[0.4em]", className)}
    >
      <span className="text-primary">{votesA}</span>
      <div className="flex flex-1 gap-[0.16em]">
        <div className={clsx(segmentClass, "bg-primary")} style={{ width: `${percentageA}%` }} />
        <div className={clsx(segmentClass, "flex-1 bg-secondary")} />
      </div>
      <span className="text-secondary">{votesB}</span>
    </div>
  );
}
