import type { ErrorCode } from "./schema.gen";

/** A server error code, or the reason why no response arrived. */
export type FailureCode = ErrorCode | "timeout" | "offline";

/** The failure of an HTTP operation or a room command. */
export class RequestError extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
  ) {
    super(message);
    this.name = "RequestError";
  }
}

/** Returns the code of a `RequestError`, and `internal` for any other value. */
export function getFailureCode(error: unknown): FailureCode {
  return error instanceof RequestError ? error.code : "internal";
}
