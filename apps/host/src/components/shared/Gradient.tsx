import { gradientAngleDegrees } from "@aux-populi/theme";
import { LinearGradient } from "expo-linear-gradient";
import { cssInterop } from "nativewind";
import type { ReactElement } from "react";
import type { ViewProps } from "react-native";

import { usePalette } from "./ThemeProvider";

const StyledLinearGradient = cssInterop(LinearGradient, { className: "style" });

const angleRadians = (gradientAngleDegrees * Math.PI) / 180;
const offset = { x: Math.sin(angleRadians) / 2, y: -Math.cos(angleRadians) / 2 };
const start = { x: 0.5 - offset.x, y: 0.5 - offset.y };
const end = { x: 0.5 + offset.x, y: 0.5 + offset.y };

interface GradientProps extends ViewProps {
  /** Defaults to the theme's primary and secondary colors. */
  colors?: readonly [string, string];
}

/** A view filled with the theme's gradient. Text on it uses the `background` tone. */
export function Gradient({ colors, ...props }: GradientProps): ReactElement {
  const { primary, secondary } = usePalette();
  return (
    <StyledLinearGradient
      colors={colors ?? [primary, secondary]}
      start={start}
      end={end}
      {...props}
    />
  );
}
