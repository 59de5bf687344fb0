import type { Track, VotePayload } from "@aux-populi/api";

import type { RoomState } from "./roomState";

export interface VoteTally {
  votes: number;
  isVoted: boolean;
}

/** Returns a track's Voting-mode tally as if the viewer's pending votes were confirmed. */
export function getTrackTally(
  state: RoomState,
  pendingVotes: VotePayload[],
  track: Track,
): VoteTally {
  const isConfirmed = state.viewer.votedTrackIds.includes(track.id);
  const trackVotes = pendingVotes.filter((vote) => !vote.battleId && vote.trackId === track.id);
  const isVoted = trackVotes[trackVotes.length - 1]?.isVoted ?? isConfirmed;
  return createTally(track.votes, isConfirmed, isVoted);
}

/** Returns the tally of one of the battle's tracks as if the viewer's pending votes were confirmed. */
export function getBattleTally(
  state: RoomState,
  pendingVotes: VotePayload[],
  trackId: string,
): VoteTally {
  const { battle, viewer } = state;
  if (!battle) return { votes: 0, isVoted: false };
  const isConfirmed = viewer.battleVoteTrackId === trackId;
  const battleVotes = pendingVotes.filter((vote) => vote.battleId === battle.id);
  const lastVote = battleVotes[battleVotes.length - 1];
  const isVoted = lastVote ? lastVote.isVoted && lastVote.trackId === trackId : isConfirmed;
  return createTally(
    trackId === battle.trackAId ? battle.votesA : battle.votesB,
    isConfirmed,
    isVoted,
  );
}

function createTally(confirmedVotes: number, isConfirmed: boolean, isVoted: boolean): VoteTally {
  return { votes: confirmedVotes - Number(isConfirmed) + Number(isVoted), isVoted };
}
