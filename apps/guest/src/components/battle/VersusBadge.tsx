import type { ReactElement } from "react";

/** Sits between two cards, level with their covers. */
export function VersusBadge(): ReactElement {
  return (
    <span
      aria-hidden
      className="display-type absolute inset-x-0 top-[calc(var(--cover-size)/2-1em)] mx-auto flex size-[3.1em] items-center justify-center rounded-full border-[0.25em] border-background bg-text text-background"
    >
      VS
    </span>
  );
}
