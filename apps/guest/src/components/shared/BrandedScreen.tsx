import type { ReactElement, ReactNode } from "react";

import { Logo } from "./Logo";

interface BrandedScreenProps {
  children: ReactNode;
  footnote?: string;
}

/** The frame of every screen outside a room. */
export function BrandedScreen({ children, footnote }: BrandedScreenProps): ReactElement {
  return (
    <div className="full-screen pb-safe flex flex-col bg-tint px-gutter pt-gutter desktop:px-10 desktop:pt-8">
      <header className="display-type flex items-center gap-3 text-action">
        <Logo className="size-8" />
        Aux Populi
      </header>
      <main className="flex flex-1 flex-col justify-center py-5 xs:pb-[12vh] desktop:pb-16">
        {children}
      </main>
      {footnote && (
        <footer className="text-balance text-center text-caption text-muted">{footnote}</footer>
      )}
    </div>
  );
}
