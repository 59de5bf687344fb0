import { formatStreak } from "@aux-populi/room-client";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { Gradient, Icon, Text } from "~/components/shared";

import { QuadrantsCover, RaysCover, RingsCover, SunsetCover, WavesCover } from "./covers";
import { CoverTile, getPlacementStyle } from "./CoverTile";

/** The coordinates below are on a canvas of this size, which is scaled to the free height. */
const canvas = { width: 390, height: 330 };
const maxScale = 1.05;

const covers = [
  { Cover: RingsCover, left: -28, top: 46, size: 156, degrees: -14 },
  { Cover: RaysCover, left: 256, top: 20, size: 156, degrees: 12 },
  { Cover: QuadrantsCover, left: 30, top: 178, size: 120, degrees: 8 },
  { Cover: WavesCover, left: 252, top: 182, size: 120, degrees: -9 },
  { Cover: SunsetCover, left: 97, top: 42, size: 200, degrees: -3 },
];

export function CoverCollage(): ReactElement {
  const [height, setHeight] = useState(canvas.height);
  const scale = Math.min(height / canvas.height, maxScale);

  return (
    <View
      aria-hidden
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      className="-mx-gutter min-h-[140px] grow items-center justify-center"
    >
      <View style={{ ...canvas, position: "absolute", transform: [{ scale }] }}>
        {covers.map((cover, index) => (
          <CoverTile key={index} {...cover} />
        ))}
        <View style={getPlacementStyle({ left: 246, top: 26, degrees: 8 })}>
          <Gradient className="h-11 flex-row items-center gap-1 rounded-full px-4">
            <Icon name="caret-up" size={16} tone="background" />
            <Text variant="action" tone="background" allowFontScaling={false}>
              24
            </Text>
          </Gradient>
        </View>
        <View
          className="rounded-full bg-text px-3.5 py-2"
          style={getPlacementStyle({ left: 74, top: 226, degrees: -6 })}
        >
          <Text variant="detail" tone="background" isBold allowFontScaling={false}>
            Theo {formatStreak(3)}
          </Text>
        </View>
      </View>
    </View>
  );
}
