import type { ReactElement, ReactNode } from "react";

/** A parent can scale it with `--chip-size`. */
export function Chip({ children }: { children: ReactNode }): ReactElement {
  return (
    <span className="flex shrink-0 items-center gap-[0.45em] whitespace-nowrap rounded-full bg-text/10 px-[0.9em] py-[0.45em] text-[length:var(--chip-size,theme(fontSize.caption))] font-bold leading-snug">
      {children}
    </span>
  );
}
