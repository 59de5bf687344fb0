import type { SearchResult, Track } from "@aux-populi/api";
import {
  formatDuration,
  formatMinutes,
  getActiveTrack,
  type RoomState,
} from "@aux-populi/room-client";
import type { ReactElement } from "react";
import { IoAdd, IoCheckmark } from "react-icons/io5";

import { useCanRequest } from "../../hooks/useCanRequest";
import { useIsVotable } from "../../hooks/useIsVotable";
import { useRequestSong } from "../../hooks/useRequestSong";
import { useRoomState } from "../../hooks/useRoomClient";
import { getCommandFailureReason } from "../../messages/commandFailures";
import { VoteButton } from "../queue/VoteButton";
import { Button } from "../shared/Button";
import { Byline } from "../shared/Byline";
import { SongRow, SongStatus } from "../shared/SongRow";

export function SearchResultRow({ result }: { result: SearchResult }): ReactElement {
  const track = useRoomState((state) => getActiveTrack(state, result.catalogId));
  const isOwn = useRoomState(({ viewer }) => track?.requestedBy === viewer.guestId);
  const rejection = useRoomState((state) => describeRejection(state, result, track));
  const isVotable = useIsVotable(track);
  const canRequest = useCanRequest();
  const { isRequesting, requestSong } = useRequestSong(result);

  if (track && isVotable && !isOwn) {
    return (
      <SongRow song={result} subtitle={<SongStatus>Already queued. Vote for it!</SongStatus>}>
        <VoteButton track={track} />
      </SongRow>
    );
  }
  if (rejection && !isOwn) {
    return <SongRow song={result} subtitle={rejection} isDimmed />;
  }

  // One button serves before and after the request, so that it keeps the keyboard focus.
  const isRequested = isOwn || isRequesting;
  const duration = result.durationMs ? formatDuration(result.durationMs) : "";
  return (
    <SongRow song={result} subtitle={<Byline artist={result.artist} detail={duration} />}>
      <Button
        variant={isRequested ? "filled" : "outlined"}
        size="icon"
        aria-label={`${isOwn ? "Requested" : "Request"} ${result.title}`}
        aria-disabled={isRequested}
        disabled={!isRequested && !canRequest}
        className={isRequesting ? "animate-pulse" : undefined}
        onClick={() => !isRequested && void requestSong()}
      >
        {isOwn ? <IoCheckmark aria-hidden className="animate-pop" /> : <IoAdd aria-hidden />}
      </Button>
    </SongRow>
  );
}

function describeRejection(
  { room }: RoomState,
  { rejectionCode }: SearchResult,
  activeTrack: Track | undefined,
): string | null {
  if (activeTrack) {
    return getCommandFailureReason(
      activeTrack.status === "playing" ? "song_playing" : "song_queued",
    );
  }
  // Without an active track, `song_queued` is out of date: the track has since been removed.
  if (!rejectionCode || rejectionCode === "song_queued") return null;
  if (rejectionCode !== "song_too_long") return getCommandFailureReason(rejectionCode);
  return `${getCommandFailureReason(rejectionCode)} (${formatMinutes(room.settings.maxDurationMs)} max)`;
}
