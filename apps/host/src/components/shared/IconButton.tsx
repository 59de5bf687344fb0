import { sizes } from "@aux-populi/theme";
import type { ReactElement } from "react";
import { ActivityIndicator, Pressable } from "react-native";

import { Gradient } from "./Gradient";
import { Icon, type IconName } from "./Icon";
import { type Tone, useToneColor } from "./tone";

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: "tonal" | "plain" | "filled";
  /** The diameter in points. */
  size?: number;
  tone?: Tone;
  /** Replaces the icon with a progress indicator. The button still accepts presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Ignores presses like `isDisabled`, but is not dimmed. For pauses too short to show. */
  isInert?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = "tonal",
  size = sizes.target,
  tone = variant === "filled" ? "background" : "text",
  isBusy = false,
  isDisabled = false,
  isInert = false,
}: IconButtonProps): ReactElement {
  const color = useToneColor(tone);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isInert}
      onPress={onPress}
      className={`items-center justify-center overflow-hidden rounded-full active:opacity-60 ${variant === "tonal" ? "bg-text/10" : ""} ${isDisabled ? "opacity-40" : ""}`}
      style={{ width: size, height: size }}
    >
      {variant === "filled" && <Gradient className="absolute inset-0" />}
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={icon} size={Math.round(size * 0.48)} tone={tone} />
      )}
    </Pressable>
  );
}
