import type { ReactElement } from "react";
import { ActivityIndicator, Pressable } from "react-native";

import { Gradient } from "./Gradient";
import { playHaptic } from "./haptics";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { type Tone, useToneColor } from "./tone";

const variants = {
  filled: { classes: "", tone: "background" },
  outlined: { classes: "border-2 border-primary", tone: "primary" },
  text: { classes: "", tone: "primary" },
  danger: { classes: "border-2 border-danger", tone: "danger" },
  tonal: { classes: "bg-text/10", tone: "text" },
  // The rest are for use on a gradient.
  inverse: { classes: "bg-background", tone: "text" },
  inverseOutlined: { classes: "border-2 border-background", tone: "background" },
  inverseText: { classes: "", tone: "background" },
} satisfies Record<string, { classes: string; tone: Tone }>;

interface ButtonProps {
  title: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  /** 44 pt high with a smaller title, instead of 58 pt. */
  isCompact?: boolean;
  icon?: IconName;
  /** Shows a progress indicator and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Defaults to `title`. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  title,
  onPress,
  variant = "filled",
  isCompact = false,
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = title,
  className = "",
}: ButtonProps): ReactElement {
  const { classes, tone } = variants[variant];
  const color = useToneColor(tone);
  const isTextOnly = variant === "text" || variant === "inverseText";
  const sizeClasses = isCompact || isTextOnly ? "min-h-target px-3" : "min-h-button px-4";

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => {
        playHaptic("selection");
        onPress();
      }}
      className={`flex-row items-center justify-center gap-1.5 overflow-hidden rounded-full py-1.5 active:opacity-70 ${sizeClasses} ${classes} ${isDisabled ? "opacity-40" : ""} ${className}`}
    >
      {variant === "filled" && <Gradient className="absolute inset-0" />}
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {!isBusy && icon && <Icon name={icon} size={isCompact ? 18 : 21} tone={tone} />}
      <Text
        variant={isCompact ? "detail" : "action"}
        isBold={isCompact}
        tone={tone}
        className="shrink text-center"
      >
        {title}
      </Text>
    </Pressable>
  );
}
