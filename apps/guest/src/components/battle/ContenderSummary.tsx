import clsx from "clsx";
import type { ReactElement } from "react";

import type { Contender } from "../../hooks/useContender";
import { Artwork } from "../shared/Artwork";

interface ContenderSummaryProps {
  contender: Contender;
  artworkClassName: string;
}

/** A battling track's cover, title and requester. Its text derives from the inherited font size. */
export function ContenderSummary(props: ContenderSummaryProps): ReactElement {
  const { track, requesterName, streakLabel, outcome } = props.contender;
  return (
    <>
      <div className="relative">
        <Artwork
          artworkUrl={track.artworkUrl}
          size="large"
          className={clsx(
            "w-full rounded-[1em] transition duration-500",
            outcome === "lost" && "opacity-30 grayscale",
            props.artworkClassName,
          )}
        />
        {outcome === "won" && (
          <span
            aria-hidden
            className="absolute inset-0 m-auto flex size-[1.8em] animate-pop items-center justify-center rounded-full bg-background/90 text-[2.4em] leading-none"
          >
            🏆
          </span>
        )}
      </div>
      <div
        className={clsx("mt-[0.5em] px-[0.3em] leading-snug", outcome === "lost" && "text-muted")}
      >
        <p data-testid="title" dir="auto" className="truncate text-left font-bold">
          {track.title}
        </p>
        <p dir="auto" className="min-h-[1.375em] truncate text-left text-[0.8em] text-muted">
          {track.artist}
        </p>
        <p className="mt-[0.2em] flex gap-[0.3em] text-[0.8em] font-bold">
          <bdi className="truncate">{requesterName}</bdi>
          <span className="shrink-0">{streakLabel}</span>
        </p>
      </div>
    </>
  );
}

/** Stands in for a track that the host removed after its battle was decided. */
export function RemovedContender(): ReactElement {
  return (
    <p className="flex items-center justify-center rounded-[1.4em] border-2 border-dashed border-text/25 p-[1.5em] text-center text-muted">
      Removed by the host
    </p>
  );
}
