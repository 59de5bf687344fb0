import type { ReactElement } from "react";

import { FittedArtwork } from "~/components/nowPlaying/FittedArtwork";
import { IdlePlayer } from "~/components/nowPlaying/IdlePlayer";
import { NowPlayingHeader } from "~/components/nowPlaying/NowPlayingHeader";
import { PlaybackBanner } from "~/components/nowPlaying/PlaybackBanner";
import { PlayerControls } from "~/components/nowPlaying/PlayerControls";
import { PlayerSkeleton } from "~/components/nowPlaying/PlayerSkeleton";
import { TrackDetails } from "~/components/nowPlaying/TrackDetails";
import { TrackProgress } from "~/components/nowPlaying/TrackProgress";
import { UpNextCard } from "~/components/nowPlaying/UpNextCard";
import { RoomScreen } from "~/components/room/RoomScreen";
import { useIsShortWindow } from "~/components/shared";
import { useIsConnecting } from "~/hooks/room/useConnection";
import { usePlayback } from "~/room/roomHooks";

export default function NowPlayingScreen(): ReactElement {
  const track = usePlayback((state) => state.track);
  const isConnecting = useIsConnecting();
  const isLoading = usePlayback(({ status }) => status === "loading") || isConnecting;
  const gapClass = useIsShortWindow() ? "gap-2.5" : "gap-4";

  return (
    <RoomScreen header={<NowPlayingHeader />} hasTint contentClassName={gapClass}>
      <PlaybackBanner />
      {track && (
        <>
          <FittedArtwork catalogId={track.catalogId} />
          <TrackDetails track={track} />
          <TrackProgress />
          <PlayerControls track={track} />
          <UpNextCard />
        </>
      )}
      {!track && (isLoading ? <PlayerSkeleton /> : <IdlePlayer />)}
    </RoomScreen>
  );
}
