import type { ReactElement } from "react";

import { RoomScreen } from "~/components/room/RoomScreen";
import { BlockedSongList } from "~/components/settings/BlockedSongList";
import { EmptyState, Header } from "~/components/shared";
import { useGoBack } from "~/hooks/useGoBack";
import { useRoomState } from "~/room/roomHooks";

export default function BlockedSongsScreen(): ReactElement {
  const goBack = useGoBack("/room/settings");
  const songs = useRoomState((state) => state.blockedSongs);
  return (
    <RoomScreen header={<Header title="Blocked songs" onBack={goBack} />} hasBottomInset>
      {songs.length > 0 ? (
        <BlockedSongList songs={songs} />
      ) : (
        <EmptyState
          emoji="🕊️"
          title="Nothing is blocked."
          message="Swipe a song in the queue and choose Remove and block."
        />
      )}
    </RoomScreen>
  );
}
