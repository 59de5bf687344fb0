import type { ReactElement, ReactNode } from "react";

interface SectionHeadingProps {
  title: ReactNode;
  /** A trailing chip. */
  children?: ReactNode;
}

export function SectionHeading({ title, children }: SectionHeadingProps): ReactElement {
  return (
    <div className="mb-1 flex min-h-8 items-center justify-between gap-2">
      <h2 className="eyebrow tracking-normal xs:tracking-widest">{title}</h2>
      {children}
    </div>
  );
}
