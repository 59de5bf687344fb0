import { type ReactElement, type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

/** Pulses `children`, which are blocks with the class `bg-text/10`, as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulseStyle}>
      {children}
    </Animated.View>
  );
}

export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-[7px]">
          <View className="size-[58px] rounded-row bg-text/10" />
          <View className="flex-1 gap-2.5">
            <View className={`h-3.5 rounded-full bg-text/10 ${index % 2 ? "w-1/2" : "w-2/3"}`} />
            <View className="h-3 w-1/3 rounded-full bg-text/10" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
