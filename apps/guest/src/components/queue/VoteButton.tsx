import type { Track } from "@aux-populi/api";
import { formatCount, getTrackTally } from "@aux-populi/room-client";
import type { ReactElement } from "react";
import { IoCaretUp } from "react-icons/io5";

import { useCastVote } from "../../hooks/useCastVote";
import { useRoomState } from "../../hooks/useRoomClient";
import { useVoteTally } from "../../hooks/useVoteTally";
import { Button } from "../shared/Button";

/** `track` can be out of date, as in a frozen list. The tally comes from the store. */
export function VoteButton({ track }: { track: Track }): ReactElement {
  const castVote = useCastVote();
  const { votes, isVoted } = useVoteTally((state, pendingVotes) =>
    getTrackTally(state, pendingVotes, state.tracks[track.id] ?? track),
  );
  const isEnabled = useRoomState(
    ({ tracks }, { status }) => status === "online" && tracks[track.id]?.status === "queued",
  );
  return (
    <Button
      variant={isVoted ? "filled" : "quiet"}
      size="count"
      aria-label={`Vote for ${track.title}, ${formatCount(votes, "vote")}`}
      aria-pressed={isVoted}
      disabled={!isEnabled}
      onClick={() => castVote({ trackId: track.id, isVoted: !isVoted })}
    >
      <IoCaretUp aria-hidden className="size-4" />
      {votes}
    </Button>
  );
}
