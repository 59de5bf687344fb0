import type { ReactElement } from "react";

import { useNowPlaying } from "../../hooks/useNowPlaying";

/** A live region that stays mounted while the search hides Now Playing. */
export function NowPlayingAnnouncer(): ReactElement {
  const { label, title } = useNowPlaying();
  return <p role="status" className="sr-only">{`${label}: ${title}`}</p>;
}
