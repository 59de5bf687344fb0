import { type ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";

import { Text, usePalette } from "~/components/shared";

/** Keeps a side with no votes visible. */
const minimumPercent = 8;

interface VoteBarsProps {
  votesA: number;
  votesB: number;
  accessibilityLabel: string;
}

export function VoteBars({ votesA, votesB, accessibilityLabel }: VoteBarsProps): ReactElement {
  const { primary } = usePalette();
  const shareA = votesA === votesB ? 0.5 : votesA / (votesA + votesB);
  const percentA = minimumPercent + shareA * (100 - 2 * minimumPercent);
  const widthStyle = useAnimatedStyle(() => ({
    width: withSpring(`${percentA}%` as const, { duration: 500, dampingRatio: 0.65 }),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      className="flex-row items-center gap-2.5"
    >
      <Text variant="heading" tone="primary">
        {votesA}
      </Text>
      <View className="h-4 flex-1 flex-row gap-1">
        <Animated.View style={[{ backgroundColor: primary, borderRadius: 8 }, widthStyle]} />
        <View className="flex-1 rounded-full bg-secondary" />
      </View>
      <Text variant="heading" tone="secondary">
        {votesB}
      </Text>
    </View>
  );
}
