import { formatCount } from "@aux-populi/room-client";
import type { ReactElement } from "react";
import { useShallow } from "zustand/react/shallow";

import { RoomScreen } from "~/components/room/RoomScreen";
import { PlayedList } from "~/components/setList/PlayedList";
import { SetListButtons } from "~/components/setList/SetListButtons";
import { Chip, EmptyState, Header } from "~/components/shared";
import { useGoBack } from "~/hooks/useGoBack";
import { useRoomState } from "~/room/roomHooks";
import { getSetList } from "~/setList/setList";

export default function PlayedScreen(): ReactElement {
  const goBack = useGoBack("/room/settings");
  const tracks = useRoomState(useShallow(getSetList));
  const hasTracks = tracks.length > 0;
  const count = hasTracks && <Chip title={formatCount(tracks.length, "song")} />;

  return (
    <RoomScreen
      header={<Header title="Played" onBack={goBack} trailing={count} />}
      footer={hasTracks && <SetListButtons tracks={tracks} />}
      isScrollable={!hasTracks}
      hasBottomInset
    >
      {hasTracks ? (
        <PlayedList tracks={tracks} />
      ) : (
        <EmptyState
          emoji="📜"
          title="Nothing played yet."
          message="Your set list grows with every song."
        />
      )}
    </RoomScreen>
  );
}
