import { getQueue } from "@aux-populi/room-client";
import type { ReactElement } from "react";

import { useRoomState } from "../../hooks/useRoomClient";
import { QueueList } from "../queue/QueueList";
import { EmptyState } from "../shared/EmptyState";
import { SectionHeading } from "../shared/SectionHeading";
import { BattleBar } from "./BattleBar";
import { BattleCard } from "./BattleCard";
import { BattleCountdown } from "./BattleCountdown";
import { RetiredTracks } from "./RetiredTracks";
import { VersusBadge } from "./VersusBadge";

export function BattlePanel(): ReactElement {
  const battle = useRoomState((state) => state.battle);
  const hasQueue = useRoomState((state) => getQueue(state).length > 0);
  return (
    <div className="space-y-3 pt-1">
      {battle ? (
        <section key={battle.id} aria-label="Battle">
          <SectionHeading
            title={
              <>
                <span className="hidden xs:inline">Battle</span> for next song
              </>
            }
          >
            <BattleCountdown />
          </SectionHeading>
          {/* The covers shrink on a short screen, so that the vote buttons show without scrolling. */}
          <div className="relative mt-2 grid grid-cols-2 gap-3 [--cover-size:clamp(3.75rem,100vh_-_36rem,9.25rem)] desktop:[--cover-size:16.5rem]">
            <BattleCard battle={battle} trackId={battle.trackAId} />
            <BattleCard battle={battle} trackId={battle.trackBId} />
            <VersusBadge />
          </div>
          <BattleBar battle={battle} className="mt-2.5 text-heading" />
        </section>
      ) : (
        <EmptyState
          emoji="🥊"
          title="No battle yet."
          description="It takes songs from two different people to start one."
        />
      )}
      <RetiredTracks />
      {hasQueue && (
        <div>
          <SectionHeading title="Waiting to battle" />
          <QueueList selectTracks={getQueue} emptyState={null} />
        </div>
      )}
    </div>
  );
}
