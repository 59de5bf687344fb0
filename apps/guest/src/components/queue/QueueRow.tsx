import type { Track } from "@aux-populi/api";
import { getRequesterName } from "@aux-populi/room-client";
import { memo, type ReactElement } from "react";

import { useIsVotable } from "../../hooks/useIsVotable";
import { useRoomState } from "../../hooks/useRoomClient";
import { Byline } from "../shared/Byline";
import { Chip } from "../shared/Chip";
import { SongRow } from "../shared/SongRow";
import { OwnTrackStatus } from "./OwnTrackStatus";
import { VoteButton } from "./VoteButton";
import { WithdrawButton } from "./WithdrawButton";

export const QueueRow = memo(function QueueRow({ track }: { track: Track }): ReactElement {
  const isOwn = useRoomState(({ viewer }) => track.requestedBy === viewer.guestId);
  const requesterName = useRoomState((state) => getRequesterName(state, track));
  const isVotable = useIsVotable(track);
  return (
    <SongRow
      song={track}
      subtitle={
        isOwn ? (
          <OwnTrackStatus trackId={track.id} />
        ) : (
          <Byline artist={track.artist} detail={requesterName} />
        )
      }
      artworkAction={isOwn && track.status === "queued" && <WithdrawButton track={track} />}
    >
      {isVotable && <VoteButton track={track} />}
      {track.isSeed && <Chip>Plays first</Chip>}
      {track.isFallback && <Chip>Auto pick</Chip>}
    </SongRow>
  );
});
