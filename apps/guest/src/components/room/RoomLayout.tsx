import clsx from "clsx";
import type { ReactElement, ReactNode } from "react";

interface RoomLayoutProps {
  header: ReactNode;
  nowPlaying: ReactNode;
  /** Fixed to the bottom on a phone, so that a banner never moves the rows. */
  dock: ReactNode;
  /** On a phone, hides the header and Now Playing. */
  isContentFullScreen?: boolean;
  children: ReactNode;
}

/** One column on a phone, two on a desktop. */
export function RoomLayout(props: RoomLayoutProps): ReactElement {
  const { header, nowPlaying, dock, isContentFullScreen, children } = props;
  const summaryClass = clsx(isContentFullScreen && "hidden desktop:block");
  return (
    <div className={clsx("full-screen desktop:bg-tint", !isContentFullScreen && "bg-tint")}>
      <div className="mx-auto max-w-xl px-gutter desktop:max-w-6xl desktop:px-10">
        <header className={summaryClass}>{header}</header>
        <main className="desktop:grid desktop:grid-cols-[22rem_minmax(0,1fr)] desktop:items-start desktop:gap-16">
          <div className="desktop:sticky desktop:top-6 desktop:z-20">
            <div className={summaryClass}>{nowPlaying}</div>
            <div className="pb-safe pointer-events-none fixed inset-x-0 bottom-0 z-20 bg-gradient-to-t from-background from-[calc(100%-1.75rem)] px-gutter pt-6 desktop:static desktop:bg-none desktop:px-0">
              <div className="mx-auto flex max-w-[33.5rem] flex-col gap-2 text-detail *:pointer-events-auto desktop:flex-col-reverse">
                {dock}
              </div>
            </div>
          </div>
          <div className="pb-52 desktop:pb-10">{children}</div>
        </main>
      </div>
    </div>
  );
}
