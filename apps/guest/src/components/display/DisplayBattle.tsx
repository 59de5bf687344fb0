import type { Battle } from "@aux-populi/api";
import clsx from "clsx";
import type { ReactElement } from "react";

import { useContender } from "../../hooks/useContender";
import { BattleBar } from "../battle/BattleBar";
import { BattleCountdown } from "../battle/BattleCountdown";
import { ContenderSummary, RemovedContender } from "../battle/ContenderSummary";
import { VersusBadge } from "../battle/VersusBadge";

export function DisplayBattle({ battle }: { battle: Battle }): ReactElement {
  return (
    <section key={battle.id} aria-label="Battle">
      <div className="mb-2.5 flex items-center justify-between">
        <h2 className="eyebrow text-body">Battle for next song</h2>
        <BattleCountdown />
      </div>
      <div className="relative grid grid-cols-2 gap-6 text-[1.7rem] [--cover-size:11.5rem]">
        <ContenderCard battle={battle} trackId={battle.trackAId} />
        <ContenderCard battle={battle} trackId={battle.trackBId} />
        <VersusBadge />
      </div>
      <BattleBar battle={battle} className="mt-2 text-[3rem] leading-none" />
    </section>
  );
}

function ContenderCard({ battle, trackId }: { battle: Battle; trackId: string }): ReactElement {
  const contender = useContender(battle, trackId);
  if (!contender) return <RemovedContender />;
  const colorClass = trackId === battle.trackAId ? "border-primary" : "border-secondary";
  return (
    <article
      aria-label={contender.track.title}
      className={clsx(
        "min-w-0 animate-rise rounded-[2.25rem] border-[0.2rem] bg-surface p-2.5 pb-3.5",
        contender.outcome === "lost" ? "border-transparent" : colorClass,
      )}
    >
      <ContenderSummary contender={contender} />
    </article>
  );
}
