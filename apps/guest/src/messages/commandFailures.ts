import type { FailureCode } from "@aux-populi/api";

const commandFailures: Partial<Record<FailureCode, string>> = {
  song_queued: "Already queued",
  song_playing: "Playing now",
  song_blocked: "Blocked by the host",
  song_explicit: "No explicit songs in this room",
  song_too_long: "Too long for this room",
  song_in_cooldown: "Played too recently",
  song_not_found: "That song is no longer available",
  request_limit_reached: "You have no requests left",
  requests_paused: "The host paused requests",
  queue_full: "The queue is full",
  voting_disabled: "Voting is off right now",
  battle_closed: "This battle is already over",
  track_not_found: "That song has left the queue",
  track_not_queued: "That song is no longer waiting",
  rate_limited: "Too many taps, try again in a moment",
  offline: "You're offline",
  timeout: "The party didn't answer in time",
};

/** Returns the reason for a failed command, without a final period. */
export function getCommandFailureReason(code: FailureCode): string {
  return commandFailures[code] ?? "Something went wrong, please try again";
}
