import type { Track } from "@aux-populi/api";
import type { ReactElement } from "react";
import { View } from "react-native";

import { PlayPauseButton, SkipButton } from "~/components/room/PlaybackButtons";
import { IconButton, useIsShortWindow } from "~/components/shared";
import { useFavorite } from "~/hooks/room/useFavorite";

export function PlayerControls({ track }: { track: Track }): ReactElement {
  const { isFavorite, addFavorite } = useFavorite(track.catalogId);
  const [mainSize, sideSize] = useIsShortWindow() ? [60, 46] : [80, 56];
  return (
    <View className="-mt-4 flex-row items-center gap-8 self-center">
      <IconButton
        icon={isFavorite ? "star" : "star-outline"}
        tone={isFavorite ? "secondary" : "text"}
        size={sideSize}
        accessibilityLabel={isFavorite ? "In your favorites" : "Add to favorites"}
        onPress={addFavorite}
      />
      <PlayPauseButton variant="filled" size={mainSize} />
      <SkipButton trackId={track.id} size={sideSize} />
    </View>
  );
}
