import clsx from "clsx";
import type { ReactElement } from "react";

/** Sits between two cards. `className` sets its `top` and its font size. */
export function VersusBadge({ className }: { className: string }): ReactElement {
  return (
    <span
      aria-hidden
      className={clsx(
        "display-type absolute inset-x-0 mx-auto flex size-[3.1em] items-center justify-center rounded-full border-[0.25em] border-background bg-text text-background",
        className,
      )}
    >
      VS
    </span>
  );
}
