import type { FallbackProblem, PlaybackProblem } from "~/playback/playbackStore";

export const playbackProblemMessages: Record<PlaybackProblem, string> = {
  startTimeout: "This song is taking too long to start.",
  network: "Can't reach your music library.",
  unauthorized: "Your music library refused the login. Relink it in Account.",
  unplayableTracks: "Paused: three songs in a row wouldn't play.",
  otherDevice: "Another phone is playing the music.",
};

export const fallbackProblemMessages: Record<FallbackProblem, string> = {
  noEligibleSong: "Auto pick found no song that fits your house rules.",
  sourceUnavailable: "Auto pick can't load its songs.",
};
