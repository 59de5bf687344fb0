import type { ReactElement } from "react";

const titleWidthClasses = ["w-3/5", "w-2/5", "w-1/2", "w-2/3", "w-2/5"];

export function SkeletonRows({ label }: { label: string }): ReactElement {
  return (
    <div role="progressbar" aria-label={label} className="animate-pulse">
      {titleWidthClasses.map((widthClass, index) => (
        <div key={index} className="flex h-[4.5rem] items-center gap-3">
          <div className="size-14 rounded-row bg-text/10" />
          <div className="flex-1 space-y-2.5">
            <div className={`h-3.5 rounded-full bg-text/10 ${widthClass}`} />
            <div className="h-2.5 w-1/3 rounded-full bg-text/10" />
          </div>
        </div>
      ))}
    </div>
  );
}
