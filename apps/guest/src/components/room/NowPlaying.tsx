import clsx from "clsx";
import type { ReactElement } from "react";

import { useNowPlaying } from "../../hooks/useNowPlaying";
import { Artwork } from "../shared/Artwork";
import { Byline } from "../shared/Byline";
import { PlaybackProgress } from "../shared/PlaybackProgress";

const maxShortTitleLength = 18;

export function NowPlaying(): ReactElement {
  const { track, label, title, detail } = useNowPlaying();
  // The height is fixed on a phone, so that a song change does not move the rows below.
  return (
    <section
      aria-label="Now playing"
      className="mb-3 flex h-[6.5rem] items-center gap-3.5 xs:mb-4 xs:gap-4 desktop:mb-0 desktop:block desktop:h-auto"
    >
      <Artwork
        artworkUrl={track?.artworkUrl ?? ""}
        size="large"
        className="size-[5.5rem] rounded-input shadow-xl shadow-background/60 xs:size-[6.5rem] desktop:mb-5 desktop:size-[min(22rem,44vh)] desktop:rounded-artwork"
      />
      <div className="min-w-0 flex-1">
        <h2 className="eyebrow">{label}</h2>
        <p
          data-testid="title"
          dir="auto"
          className={clsx(
            "display-type line-clamp-2 break-words py-0.5 text-left !leading-[1.08] desktop:my-1",
            title.length > maxShortTitleLength
              ? "text-action desktop:text-heading"
              : "text-action xs:text-[1.45rem] desktop:text-title",
          )}
        >
          {title}
        </p>
        <p className="flex text-caption desktop:text-body">
          {track ? <Byline artist={track.artist} detail={detail} /> : detail}
        </p>
        {track && <PlaybackProgress track={track} className="text-caption desktop:mt-3" />}
      </div>
    </section>
  );
}
