import { formatBattleDeadline, formatCount, getTrack } from "@aux-populi/room-client";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Chip, Icon, Text, useIsShortWindow } from "~/components/shared";
import { usePlaybackPosition, useRoomState } from "~/room/roomHooks";

import { BattleCard } from "./BattleCard";
import { VoteBars } from "./VoteBars";

interface BattlePanelProps {
  onSelectTrack: (trackId: string) => void;
}

export function BattlePanel({ onSelectTrack }: BattlePanelProps): ReactElement | null {
  const isShortWindow = useIsShortWindow();
  const battle = useRoomState((state) => state.battle);
  const trackA = useRoomState((state) => getTrack(state, battle?.trackAId));
  const trackB = useRoomState((state) => getTrack(state, battle?.trackBId));
  if (!battle || !trackA || !trackB) return null;

  const { votesA, votesB, winnerTrackId } = battle;
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="label" tone="muted">
          {isShortWindow ? "For next song" : "Battle for next song"}
        </Text>
        <BattleCountdown />
      </View>
      <View className="flex-row gap-3">
        <BattleCard track={trackA} winnerTrackId={winnerTrackId} onPress={onSelectTrack} />
        <BattleCard track={trackB} winnerTrackId={winnerTrackId} onPress={onSelectTrack} />
        <View
          aria-hidden
          className="pointer-events-none absolute inset-x-0 top-0 h-3/4 items-center justify-center"
        >
          <View className="size-[52px] items-center justify-center rounded-full border-4 border-background bg-text">
            <Text variant="action" tone="background" allowFontScaling={false}>
              VS
            </Text>
          </View>
        </View>
      </View>
      <VoteBars
        votesA={votesA}
        votesB={votesB}
        accessibilityLabel={`${trackA.title}: ${formatCount(votesA, "vote")}. ${trackB.title}: ${formatCount(votesB, "vote")}.`}
      />
    </View>
  );
}

function BattleCountdown(): ReactElement {
  const positionMs = usePlaybackPosition((state) => state.positionMs);
  const title = useRoomState((state) => formatBattleDeadline(state, positionMs));
  return <Chip title={title} leading={<Icon name="time-outline" size={16} />} />;
}
