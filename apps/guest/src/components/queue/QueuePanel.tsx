import { getUpcomingTracks } from "@aux-populi/room-client";
import type { ReactElement } from "react";

import { useRoomState } from "../../hooks/useRoomClient";
import { EmptyState } from "../shared/EmptyState";
import { QueueList } from "./QueueList";

export function QueuePanel(): ReactElement {
  const isPaused = useRoomState(({ room }) => room.settings.areRequestsPaused);
  return (
    <QueueList
      selectTracks={getUpcomingTracks}
      emptyState={
        <EmptyState
          emoji="🎧"
          title="The queue is wide open."
          description={
            isPaused ? "The host will add the next song." : "Request a song and it plays next."
          }
        />
      }
    />
  );
}
