import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactElement } from "react";

import { type Tone, useToneColor } from "./tone";

export type IconName = ComponentProps<typeof Ionicons>["name"];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, size = 22, tone = "text" }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useToneColor(tone)} />;
}
