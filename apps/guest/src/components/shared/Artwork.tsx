import type { ArtworkSize } from "@aux-populi/api";
import clsx from "clsx";
import { type ReactElement, useState } from "react";
import { IoMusicalNotes } from "react-icons/io5";

interface ArtworkProps {
  /** A path on this server, or empty. */
  artworkUrl: string;
  size?: ArtworkSize;
  className: string;
}

/** A cover, or a gradient tile if it is missing or fails to load. */
export function Artwork({ artworkUrl, size = "small", className }: ArtworkProps): ReactElement {
  const [failedUrl, setFailedUrl] = useState("");
  return (
    <div
      aria-hidden
      className={clsx(
        "pointer-events-none relative isolate shrink-0 overflow-hidden bg-surface",
        className,
      )}
    >
      {artworkUrl && artworkUrl !== failedUrl ? (
        <img
          key={artworkUrl}
          src={size === "large" ? `${artworkUrl}?size=large` : artworkUrl}
          alt=""
          loading="lazy"
          decoding="async"
          draggable={false}
          onError={() => setFailedUrl(artworkUrl)}
          className="absolute inset-0 size-full bg-text/10 object-cover"
        />
      ) : (
        <div className="absolute inset-0 flex items-center justify-center bg-accent text-background">
          <IoMusicalNotes className="size-[44%]" />
        </div>
      )}
    </div>
  );
}
