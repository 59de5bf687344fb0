import type { FailureCode } from "@aux-populi/api";

export type JoinFailureCode = FailureCode | "code_incomplete";

export interface JoinFailure {
  /** The input to correct. Absent if the failure concerns the room or the connection. */
  field?: "code" | "name";
  title: string;
  hint: string;
  isRetryable?: boolean;
}

const nameTooLongFailure: JoinFailure = {
  field: "name",
  title: "That name is too long.",
  hint: "Use up to 20 characters.",
};

const connectionFailure: JoinFailure = {
  title: "Can't reach the party.",
  hint: "Check your connection and try again.",
  isRetryable: true,
};

const joinFailures: Partial<Record<JoinFailureCode, JoinFailure>> = {
  code_incomplete: { field: "code", title: "Enter the room code.", hint: "It has 6 characters." },
  room_not_found: {
    field: "code",
    title: "Room not found.",
    hint: "Check the code, or ask the host if the party is still on.",
  },
  name_empty: { field: "name", title: "Enter your name.", hint: "A nickname is fine." },
  name_too_long: nameTooLongFailure,
  too_large: nameTooLongFailure,
  room_full: { title: "Room is full.", hint: "You can join as soon as someone leaves." },
  room_locked: { title: "This room is locked.", hint: "Ask the host to let you in." },
  guest_kicked: { title: "You were removed", hint: "from this room by the host." },
  rate_limited: { title: "Too many tries.", hint: "Wait a minute, then try again." },
  offline: connectionFailure,
  timeout: connectionFailure,
};

export function getJoinFailure(code: JoinFailureCode): JoinFailure {
  return (
    joinFailures[code] ?? {
      title: "Something went wrong.",
      hint: "Try again in a moment.",
      isRetryable: true,
    }
  );
}
