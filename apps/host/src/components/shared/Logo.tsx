import { logo } from "@aux-populi/theme";
import type { ReactElement } from "react";
import Svg, { Circle, G, Rect } from "react-native-svg";

import { Gradient } from "./Gradient";
import { usePalette } from "./ThemeProvider";

export function Logo({ size = 36 }: { size?: number }): ReactElement {
  const { background } = usePalette();
  return (
    <Gradient
      aria-hidden
      style={{ width: size, height: size, borderRadius: (size * logo.cornerRadius) / 100 }}
    >
      <Svg width={size} height={size} viewBox={logo.viewBox}>
        {logo.figures.map(({ head, body }) => (
          <G key={head.cx} fill={background}>
            <Circle {...head} />
            <Rect {...body} />
          </G>
        ))}
      </Svg>
    </Gradient>
  );
}
