import { formatCount, formatMinutes } from "@aux-populi/room-client";
import type { ReactElement } from "react";
import { View } from "react-native";

import { PendingModeNotice } from "~/components/room/PendingModeNotice";
import { Banner, Text } from "~/components/shared";
import { useHasBattle } from "~/hooks/room/useHasBattle";
import { usePlayback, useRoomState } from "~/room/roomHooks";

import { BattlePanel } from "./BattlePanel";

interface QueueIntroProps {
  hasRows: boolean;
  onSelectTrack: (trackId: string) => void;
}

/** Everything above the rows: the battle or the queue's length, and notices. */
export function QueueIntro({ hasRows, onSelectTrack }: QueueIntroProps): ReactElement {
  const hasBattle = useHasBattle();
  const isBattleMode = useRoomState(({ room }) => room.mode === "battle" && !room.pendingMode);
  const areRequestsPaused = useRoomState(({ room }) => room.settings.areRequestsPaused);

  return (
    <View className="gap-2.5 px-gutter pb-1">
      {hasRows && !hasBattle && <QueueLength />}
      <PendingModeNotice />
      {areRequestsPaused && (
        <Banner variant="info" icon="hand-left" message="Guests can't request songs right now." />
      )}
      {hasRows && isBattleMode && !hasBattle && (
        <Banner variant="info" icon="flash" message="A battle needs songs from two people." />
      )}
      <BattlePanel onSelectTrack={onSelectTrack} />
      {hasRows && hasBattle && (
        <Text role="heading" variant="label" tone="muted" className="mt-1">
          Waiting to battle
        </Text>
      )}
    </View>
  );
}

function QueueLength(): ReactElement {
  const trackCount = usePlayback(({ upcomingTracks }) => upcomingTracks.length);
  const durationMs = usePlayback(({ upcomingTracks }) =>
    upcomingTracks.reduce((sum, track) => sum + track.durationMs, 0),
  );
  return (
    <Text variant="detail" tone="muted">
      {formatCount(trackCount, "song")} · {formatMinutes(durationMs)}
    </Text>
  );
}
