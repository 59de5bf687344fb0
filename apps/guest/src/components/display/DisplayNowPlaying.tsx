import clsx from "clsx";
import type { ReactElement } from "react";

import { useNowPlaying } from "../../hooks/useNowPlaying";
import { Artwork } from "../shared/Artwork";
import { Byline } from "../shared/Byline";
import { PlaybackProgress } from "../shared/PlaybackProgress";

const maxShortTitleLength = 22;

export function DisplayNowPlaying(): ReactElement {
  const { track, label, title, detail } = useNowPlaying();
  return (
    <section aria-label="Now playing" className="flex items-center gap-11">
      <Artwork
        artworkUrl={track?.artworkUrl ?? ""}
        size="large"
        className="size-[21rem] rounded-[1.75rem] shadow-2xl shadow-background"
      />
      <div className="min-w-0 flex-1">
        <h2 className="eyebrow text-body">{label}</h2>
        <p
          data-testid="title"
          dir="auto"
          className={clsx(
            "display-type mb-3 mt-1 line-clamp-3 break-words pb-1 text-left leading-[1.05]",
            title.length > maxShortTitleLength ? "text-[3rem]" : "text-[4.5rem]",
          )}
        >
          {title}
        </p>
        <p className="flex text-heading leading-snug">
          {track ? <Byline artist={track.artist} detail={detail} /> : detail}
        </p>
        {track && <PlaybackProgress track={track} className="mt-5 text-action" />}
      </div>
    </section>
  );
}

/** The compact form, shown under a battle. */
export function DisplayNowPlayingBar(): ReactElement {
  const { track, label, title } = useNowPlaying();
  return (
    <section
      aria-label="Now playing"
      className="flex items-center gap-5 rounded-3xl bg-surface p-3 pr-8"
    >
      <Artwork artworkUrl={track?.artworkUrl ?? ""} className="size-[4.5rem] rounded-2xl" />
      <div className="min-w-0 flex-1">
        <h2 className="eyebrow text-detail text-muted">{label}</h2>
        <p className="flex items-baseline gap-4 text-heading leading-snug">
          <bdi data-testid="title" className="display-type truncate text-[1.9rem]">
            {title}
          </bdi>
          <bdi className="max-w-[40%] shrink-0 truncate text-muted">{track?.artist}</bdi>
        </p>
      </div>
      {track && <PlaybackProgress track={track} className="w-[22rem] text-action" />}
    </section>
  );
}
