import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { FadeOut, ZoomIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Artwork, Emoji, Gradient, Text } from "~/components/shared";
import { useBattleReveal } from "~/hooks/room/useBattleReveal";

/** Floats over the current tab without taking touches or moving its content. */
export function BattleReveal(): ReactElement | null {
  const reveal = useBattleReveal();
  const insets = useSafeAreaInsets();
  if (!reveal) return null;

  return (
    <Animated.View
      entering={ZoomIn.duration(250)}
      exiting={FadeOut}
      style={{
        position: "absolute",
        top: insets.top,
        left: 14,
        right: 14,
        pointerEvents: "none",
      }}
    >
      <Gradient className="flex-row items-center gap-3 rounded-input p-2 pr-4">
        <Artwork catalogId={reveal.catalogId} size={44} radius={10} />
        <View className="flex-1">
          <Text variant="action" tone="background" numberOfLines={2}>
            {reveal.headline}
          </Text>
          <Text variant="detail" tone="background" isBold numberOfLines={1} className="text-left">
            {reveal.songTitle}
          </Text>
        </View>
        <Emoji symbol="🏆" size={28} />
      </Gradient>
    </Animated.View>
  );
}
