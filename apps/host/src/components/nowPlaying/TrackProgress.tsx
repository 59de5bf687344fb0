import { formatDuration } from "@aux-populi/room-client";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ProgressBar } from "~/components/room/ProgressBar";
import { Text } from "~/components/shared";
import { usePlaybackPosition } from "~/room/roomHooks";

export function TrackProgress(): ReactElement {
  const positionMs = usePlaybackPosition((state) => Math.floor(state.positionMs / 1000) * 1000);
  const durationMs = usePlaybackPosition((state) => state.durationMs);
  const elapsedTime = formatDuration(positionMs);
  const hasDuration = durationMs > 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Song progress"
      aria-valuetext={hasDuration ? `${elapsedTime} of ${formatDuration(durationMs)}` : elapsedTime}
      className="gap-1.5"
    >
      <ProgressBar fraction={hasDuration ? positionMs / durationMs : 0} />
      <View className="flex-row justify-between">
        <Text variant="caption" tone="muted">
          {elapsedTime}
        </Text>
        {hasDuration && (
          <Text variant="caption" tone="muted">
            -{formatDuration(durationMs - positionMs)}
          </Text>
        )}
      </View>
    </View>
  );
}
