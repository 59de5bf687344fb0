import type { ReactElement } from "react";
import Svg, { Circle, Defs, G, LinearGradient, Rect, Stop } from "react-native-svg";

import { usePalette } from "~/components/shared";

const grooveRadii = [34, 42, 50, 58];
const barHeights = [28, 60, 88, 48, 72, 32];

/** A decorative record that slides out of its sleeve. */
export function RecordSleeve(): ReactElement {
  const { primary, secondary, background, text } = usePalette();
  return (
    <Svg aria-hidden width="100%" height={148} viewBox="0 0 260 168">
      <Defs>
        <LinearGradient id="sleeve" x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={primary} />
          <Stop offset="1" stopColor={secondary} />
        </LinearGradient>
      </Defs>
      <Circle cx={184} cy={84} r={68} fill={background} />
      {grooveRadii.map((radius) => (
        <Circle key={radius} cx={184} cy={84} r={radius} fill="none" stroke={text} opacity={0.2} />
      ))}
      <Circle cx={184} cy={84} r={23} fill={secondary} />
      <Circle cx={184} cy={84} r={4} fill={background} />
      <G transform="rotate(-5 86 84)">
        <Rect x={10} y={8} width={152} height={152} rx={24} fill="url(#sleeve)" />
        {barHeights.map((height, index) => (
          <Rect
            key={height}
            x={32 + index * 19}
            y={84 - height / 2}
            width={12}
            height={height}
            rx={6}
            fill={background}
          />
        ))}
      </G>
    </Svg>
  );
}
