import clsx from "clsx";
import type { ComponentProps, ReactElement } from "react";

const variantClasses = {
  filled: "bg-accent text-background",
  outlined: "border-2 border-primary text-primary",
  quiet: "border-2 border-text/25",
  // The last two are for use on the gradient.
  inverted: "bg-background text-text focus-visible:outline-background",
  text: "text-background focus-visible:outline-background",
};

const sizeClasses = {
  large: "min-h-button w-full gap-2 px-5 py-2 text-action",
  small: "min-h-target gap-1 px-4 text-body",
  count: "h-target min-w-16 gap-0.5 px-2.5 text-body",
  icon: "size-target text-heading",
};

interface ButtonProps extends ComponentProps<"button"> {
  variant?: keyof typeof variantClasses;
  size?: keyof typeof sizeClasses;
}

export function Button({
  variant = "filled",
  size = "large",
  className,
  ...buttonProps
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      className={clsx(
        "pressable display-type flex shrink-0 items-center justify-center rounded-full",
        variantClasses[variant],
        sizeClasses[size],
        className,
      )}
      {...buttonProps}
    />
  );
}
