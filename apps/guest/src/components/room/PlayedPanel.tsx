import type { Track } from "@aux-populi/api";
import { getPlayedTracks, getRequesterName } from "@aux-populi/room-client";
import type { ReactElement } from "react";
import { useShallow } from "zustand/react/shallow";

import { useRoomState } from "../../hooks/useRoomClient";
import { Byline } from "../shared/Byline";
import { EmptyState } from "../shared/EmptyState";
import { SongRow } from "../shared/SongRow";
import { WindowedList } from "../shared/WindowedList";

export function PlayedPanel(): ReactElement {
  const tracks = useRoomState(useShallow(getPlayedTracks));
  if (tracks.length === 0) {
    return (
      <EmptyState
        emoji="💿"
        title="The night is young."
        description="Songs show up here once they have played."
      />
    );
  }
  return (
    <WindowedList
      label="Played"
      items={[...tracks].reverse()}
      renderItem={(track) => <PlayedRow track={track} />}
    />
  );
}

function PlayedRow({ track }: { track: Track }): ReactElement {
  const requesterName = useRoomState((state) => getRequesterName(state, track));
  return (
    <SongRow song={track} subtitle={<Byline artist={track.artist} detail={requesterName} />}>
      {track.wins > 0 && (
        <span role="img" aria-label="Battle winner">
          🏆
        </span>
      )}
    </SongRow>
  );
}
