import clsx from "clsx";
import type { ReactElement } from "react";

import type { Contender } from "../../hooks/useContender";
import { Artwork } from "../shared/Artwork";

/**
 * A battling track's cover, title and requester, scaled by the inherited `--cover-size` and font
 * size. A blurred copy of the cover fills the rest of a wide card.
 */
export function ContenderSummary({ contender }: { contender: Contender }): ReactElement {
  const { track, requesterName, streakLabel, outcome } = contender;
  return (
    <>
      <div className="relative">
        <div
          className={clsx(
            "relative isolate h-[var(--cover-size)] overflow-hidden rounded-[1em] bg-background transition duration-500",
            outcome === "lost" && "opacity-30 grayscale",
          )}
        >
          <Artwork
            artworkUrl={track.artworkUrl}
            className="size-full scale-150 opacity-50 blur-[1.5rem]"
          />
          <Artwork
            artworkUrl={track.artworkUrl}
            size="large"
            className="!absolute inset-0 mx-auto w-[calc(var(--cover-size)*1.15)] max-w-full"
          />
        </div>
        {outcome === "won" && (
          <span
            aria-hidden
            className="absolute inset-0 m-auto flex size-[1.6em] animate-pop items-center justify-center rounded-full bg-background/90 text-[length:calc(var(--cover-size)*0.32)] leading-none"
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
