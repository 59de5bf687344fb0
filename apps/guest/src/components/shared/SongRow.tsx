import clsx from "clsx";
import type { ReactElement, ReactNode } from "react";

import { Artwork } from "./Artwork";

interface SongRowProps {
  song: { title: string; artworkUrl: string };
  subtitle: ReactNode;
  isDimmed?: boolean;
  /** A control that covers the artwork. */
  artworkAction?: ReactNode;
  /** The trailing control or label. */
  children?: ReactNode;
}

export function SongRow(props: SongRowProps): ReactElement {
  const { song, subtitle, isDimmed, artworkAction, children } = props;
  return (
    <div className="flex h-[4.5rem] items-center gap-3">
      <div className="relative">
        <Artwork
          artworkUrl={song.artworkUrl}
          className={clsx("size-12 rounded-row xs:size-14", isDimmed && "opacity-40")}
        />
        {artworkAction}
      </div>
      <div className="min-w-0 flex-1">
        <p
          data-testid="title"
          dir="auto"
          className={clsx("truncate text-left font-bold", isDimmed && "text-muted")}
        >
          {song.title}
        </p>
        <p className="mt-0.5 flex text-caption text-muted">{subtitle}</p>
      </div>
      {children}
    </div>
  );
}

/** A subtitle that stands out from the usual artist line. */
export function SongStatus({ children }: { children: ReactNode }): ReactElement {
  return <strong className="line-clamp-2 text-secondary">{children}</strong>;
}
