import type { ReactElement, ReactNode } from "react";

interface EmptyStateProps {
  emoji: string;
  title: string;
  description: string;
  children?: ReactNode;
}

export function EmptyState({ emoji, title, description, children }: EmptyStateProps): ReactElement {
  return (
    <div className="mx-auto flex max-w-xs flex-col items-center gap-2 text-balance py-3 text-center xs:py-12">
      <span aria-hidden className="text-hero xs:mb-2 xs:text-[4rem] xs:leading-none">
        {emoji}
      </span>
      <h2 className="display-type text-heading">{title}</h2>
      <p className="max-w-full break-words text-detail text-muted">{description}</p>
      {children && <div className="mt-3">{children}</div>}
    </div>
  );
}
