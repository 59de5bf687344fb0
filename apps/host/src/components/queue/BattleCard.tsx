import type { Track } from "@aux-populi/api";
import { formatStreak, getRequesterName } from "@aux-populi/room-client";
import { sizes } from "@aux-populi/theme";
import type { ReactElement } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";

import { Artwork, Chip, Text, useIsShortWindow } from "~/components/shared";
import { useRoomState } from "~/room/roomHooks";

/** The gap between the two cards, and the border and padding of each. */
const horizontalSpacing = 12 + 4 * 10;

interface BattleCardProps {
  track: Track;
  winnerTrackId: string | null;
  onPress: (trackId: string) => void;
}

export function BattleCard({ track, winnerTrackId, onPress }: BattleCardProps): ReactElement {
  const { width } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const maxArtworkSize = isShortWindow ? 140 : 220;
  const artworkSize = Math.min((width - 2 * sizes.gutter - horizontalSpacing) / 2, maxArtworkSize);
  const requesterName = useRoomState((state) => getRequesterName(state, track));
  const streak = useRoomState(({ guests }) => guests[track.requestedBy]?.streak ?? 0);
  const isWinner = winnerTrackId === track.id;
  const isLoser = winnerTrackId !== null && !isWinner;

  return (
    <Pressable
      testID="battle-card"
      role="button"
      accessibilityHint="Shows options to remove this song"
      onPress={() => onPress(track.id)}
      className={`flex-1 gap-2 rounded-card border-2 bg-surface p-2 active:opacity-70 ${isWinner ? "border-primary" : "border-surface"}`}
    >
      <View className={`self-center ${isLoser ? "opacity-30" : ""}`}>
        <Artwork catalogId={track.catalogId} size={artworkSize} radius={16} />
        {isWinner && (
          <View className="absolute bottom-1.5 left-1.5">
            <Chip title="🏆 Winner" isSolid />
          </View>
        )}
      </View>
      <View className="grow gap-0.5 px-1 pb-1">
        <Text
          testID="track-title"
          variant="detail"
          tone={isLoser ? "muted" : "text"}
          isBold
          numberOfLines={isShortWindow ? 1 : 2}
          className="text-left"
        >
          {track.title}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1} className="text-left">
          {track.artist}
        </Text>
        <View className="mt-auto flex-row gap-1">
          <Text variant="caption" isBold numberOfLines={1} className="shrink">
            {requesterName}
          </Text>
          {streak > 0 && (
            <Text variant="caption" isBold>
              {formatStreak(streak)}
            </Text>
          )}
        </View>
      </View>
    </Pressable>
  );
}
