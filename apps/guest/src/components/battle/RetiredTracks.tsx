import type { Track } from "@aux-populi/api";
import type { RoomState } from "@aux-populi/room-client";
import type { ReactElement, ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";

import { useCanRequest } from "../../hooks/useCanRequest";
import { useRequestSong } from "../../hooks/useRequestSong";
import { useRoomState } from "../../hooks/useRoomClient";
import { Button } from "../shared/Button";
import { SectionHeading } from "../shared/SectionHeading";
import { SongRow } from "../shared/SongRow";

/** The viewer's latest songs that lost a battle, each with "Request again". */
export function RetiredTracks(): ReactNode {
  const tracks = useRoomState(useShallow(getRetiredTracks));
  if (tracks.length === 0) return null;
  return (
    <div>
      <SectionHeading title="Up for a rematch?" />
      <ul aria-label="Lost battles">
        {tracks.map((track) => (
          <li key={track.id}>
            <RetiredRow track={track} />
          </li>
        ))}
      </ul>
    </div>
  );
}

function RetiredRow({ track }: { track: Track }): ReactElement {
  const canRequest = useCanRequest();
  const { isRequesting, requestSong } = useRequestSong(track);
  return (
    <SongRow song={track} subtitle={<span className="truncate">Lost its battle</span>}>
      <Button
        variant="outlined"
        size="count"
        className="text-detail xs:px-3.5"
        aria-label={`Request again: ${track.title}`}
        disabled={!canRequest || isRequesting}
        onClick={() => void requestSong()}
      >
        Request again
      </Button>
    </SongRow>
  );
}

function getRetiredTracks({ tracks, viewer, room }: RoomState): Track[] {
  const allTracks = Object.values(tracks);
  const isRequestedAgain = (track: Track): boolean =>
    allTracks.some(
      (other) => other.catalogId === track.catalogId && other.sequence > track.sequence,
    );
  return allTracks
    .filter((track) => track.status === "retired" && track.requestedBy === viewer.guestId)
    .filter((track) => !isRequestedAgain(track))
    .sort((first, second) => second.sequence - first.sequence)
    .slice(0, room.requestLimit);
}
