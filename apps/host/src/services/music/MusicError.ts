import type { PlaybackErrorCode } from "./MusicService";

export type MusicErrorCode =
  /** `unauthorized` covers a wrong password, a denied permission and a missing link. */
  | PlaybackErrorCode
  /** The library has no such song, cover or playlist. */
  | "not_found"
  /** The library responded and refused the operation. */
  | "rejected"
  | "invalid_address"
  | "not_music_server"
  /** Linking needs `isInsecurePasswordAllowed`. */
  | "consent_required";

/** The failure of a `MusicService` operation. Its message never holds a URL or a credential. */
export class MusicError extends Error {
  constructor(
    readonly code: MusicErrorCode,
    message: string,
  ) {
    super(message);
    this.name = "MusicError";
  }
}

/** Returns the code of a `MusicError`, and `rejected` for any other value. */
export function getMusicErrorCode(error: unknown): MusicErrorCode {
  return error instanceof MusicError ? error.code : "rejected";
}
