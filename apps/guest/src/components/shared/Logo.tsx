import { logo } from "@aux-populi/theme";
import clsx from "clsx";
import type { ReactElement } from "react";

export function Logo({ className }: { className: string }): ReactElement {
  return (
    <svg
      aria-hidden
      viewBox={logo.viewBox}
      className={clsx("shrink-0 bg-accent fill-background", className)}
      style={{ borderRadius: `${logo.cornerRadius}%` }}
    >
      {logo.figures.map(({ head, body }) => (
        <g key={head.cx}>
          <circle {...head} />
          <rect {...body} />
        </g>
      ))}
    </svg>
  );
}
