import type { Track } from "@aux-populi/api";
import { getQueue, type RoomState } from "@aux-populi/room-client";
import type { ReactElement } from "react";

import { QueueList } from "../queue/QueueList";
import { EmptyState } from "../shared/EmptyState";

export function OwnRequests(): ReactElement {
  return (
    <QueueList
      selectTracks={getOwnTracks}
      emptyState={
        <EmptyState
          emoji="🎤"
          title="What's your song?"
          description="Search the host's library by title or artist."
        />
      }
    />
  );
}

function getOwnTracks(state: RoomState): Track[] {
  const battlingTracks = Object.values(state.tracks).filter(({ status }) => status === "battling");
  return [...battlingTracks, ...getQueue(state)].filter(
    ({ requestedBy }) => requestedBy === state.viewer.guestId,
  );
}
