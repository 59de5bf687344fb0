import clsx from "clsx";
import type { ReactElement } from "react";
import type { IconType } from "react-icons";

export interface NoticeProps {
  icon: IconType;
  title: string;
  detail?: string;
  isWarning?: boolean;
}

/** A banner. Its dimensions derive from the inherited font size. */
export function Notice({ icon: Icon, title, detail, isWarning }: NoticeProps): ReactElement {
  return (
    <div
      className={clsx(
        "flex animate-rise items-center gap-[0.7em] rounded-[1.1em] px-[1em] py-[0.7em]",
        isWarning ? "bg-warning text-on-warning" : "bg-surface ring-1 ring-inset ring-secondary/50",
      )}
    >
      <Icon aria-hidden className={clsx("size-[1.4em] shrink-0", !isWarning && "text-secondary")} />
      <p className="min-w-0 break-words">
        <strong>{title}</strong> {detail}
      </p>
    </div>
  );
}
