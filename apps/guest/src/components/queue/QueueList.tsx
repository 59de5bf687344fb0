import type { Track } from "@aux-populi/api";
import type { RoomState } from "@aux-populi/room-client";
import type { ReactElement, ReactNode } from "react";

import { useStableTracks } from "../../hooks/useStableTracks";
import { WindowedList } from "../shared/WindowedList";
import { QueueRow } from "./QueueRow";

interface QueueListProps {
  selectTracks: (state: RoomState) => Track[];
  emptyState: ReactNode;
}

/** Keeps its rows and their order while a finger is on it. The vote counts stay live. */
export function QueueList({ selectTracks, emptyState }: QueueListProps): ReactElement {
  const [tracks, pressHandlers] = useStableTracks(selectTracks);
  return (
    <div {...pressHandlers}>
      {tracks.length === 0 ? (
        emptyState
      ) : (
        <WindowedList
          label="Queue"
          items={tracks}
          renderItem={(track) => <QueueRow track={track} />}
        />
      )}
    </div>
  );
}
