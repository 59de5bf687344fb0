import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const rowHeight = 72;
const durationMs = 320;

interface RankTransitionProps {
  trackId: string;
  index: number;
  children: ReactNode;
}

/**
 * Moves a row from its previous index to its new one. A layout transition on the cell would also
 * run whenever FlashList reuses the cell for another track.
 */
export function RankTransition({ trackId, index, children }: RankTransitionProps): ReactElement {
  const previous = useRef({ trackId, index });
  const offset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useLayoutEffect(() => {
    const isSameTrack = previous.current.trackId === trackId;
    const distance = isSameTrack ? (previous.current.index - index) * rowHeight : 0;
    previous.current = { trackId, index };
    offset.set(distance);
    if (distance !== 0) offset.set(withTiming(0, { duration: durationMs }));
  }, [trackId, index, offset]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
