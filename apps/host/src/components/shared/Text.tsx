import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import type { Tone } from "./tone";

// Large variants scale less, as the system's own title styles do.
const variants = {
  hero: { classes: "font-display text-hero", maxScale: 1.2 },
  title: { classes: "font-display text-title", maxScale: 1.4 },
  heading: { classes: "font-display text-heading", maxScale: 1.6 },
  action: { classes: "font-display text-action", maxScale: 1.8 },
  body: { classes: "text-body", maxScale: 2 },
  detail: { classes: "text-detail", maxScale: 2 },
  caption: { classes: "text-caption", maxScale: 2 },
  label: { classes: "text-caption font-bold uppercase tracking-[1px]", maxScale: 2 },
} as const;

const toneClasses: Record<Tone, string> = {
  text: "text-text",
  muted: "text-muted",
  primary: "text-primary",
  secondary: "text-secondary",
  background: "text-background",
  danger: "text-danger",
  onWarning: "text-on-warning",
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  /** For `body`, `detail` and `caption`. The display typeface has one weight. */
  isBold?: boolean;
}

export function Text({
  variant = "body",
  tone = "text",
  isBold = false,
  className = "",
  ...props
}: TextProps): ReactElement {
  const { classes, maxScale } = variants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      className={`${classes} ${toneClasses[tone]} ${isBold ? "font-semibold" : ""} ${className}`}
      {...props}
    />
  );
}
