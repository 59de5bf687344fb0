import type { Track } from "@aux-populi/api";
import { formatCount } from "@aux-populi/room-client";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Chip, Icon, Text } from "~/components/shared";
import { useRoomState } from "~/room/roomHooks";

/** What gives a track its rank: its kind or, in Voting mode, its votes. */
export function TrackBadge({ track }: { track: Track }): ReactElement | null {
  const isVotingMode = useRoomState(({ room }) => room.mode === "voting");
  if (track.isSeed) return <Chip title="Seed" />;
  if (track.isFallback) return <Chip title="Auto" />;
  if (!isVotingMode) return null;

  return (
    <View className="flex-row items-center gap-1">
      <Icon name="caret-up" size={16} tone="primary" />
      <Text aria-label={formatCount(track.votes, "vote")} variant="action" tone="primary">
        {track.votes}
      </Text>
    </View>
  );
}
