import type { Track } from "@aux-populi/api";
import { formatDuration } from "@aux-populi/room-client";
import clsx from "clsx";
import type { ReactElement } from "react";

import { usePlaybackSelector } from "../../hooks/usePlaybackSelector";

interface PlaybackProgressProps {
  track: Track;
  /** Sets the font size, from which the bar's height derives. */
  className: string;
}

export function PlaybackProgress({ track, className }: PlaybackProgressProps): ReactElement {
  const positionMs = usePlaybackSelector((_, currentPositionMs) => currentPositionMs);
  const percentage = track.durationMs ? (100 * positionMs) / track.durationMs : 0;
  return (
    <div className={clsx("flex items-center gap-[0.6em] tabular-nums", className)}>
      <div
        role="progressbar"
        aria-label="Song progress"
        aria-valuenow={Math.round(percentage)}
        className="isolate h-[0.46em] flex-1 overflow-hidden rounded-full bg-text/20"
      >
        <div
          key={track.id}
          className="h-full rounded-full bg-accent transition-transform duration-1000 ease-linear"
          style={{ transform: `translateX(${percentage - 100}%)` }}
        />
      </div>
      {track.durationMs > 0 && <span>-{formatDuration(track.durationMs - positionMs)}</span>}
    </div>
  );
}
