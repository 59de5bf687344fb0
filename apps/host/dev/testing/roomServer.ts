import type { Command, CommittedEvent, ErrorCode, VoteEvent } from "@aux-populi/api";
import type { ScriptedServer } from "@aux-populi/room-client/src/test";
import { act } from "@testing-library/react-native";

import { advanceTime } from "./renderApp";

export async function commitEvent(server: ScriptedServer, event: CommittedEvent): Promise<void> {
  act(() => server.commitEvents(event));
  await advanceTime(0);
}

export async function disconnectHost(server: ScriptedServer): Promise<void> {
  act(() => server.closeConnection());
  await advanceTime(0);
}

export function buildVoteEvent(trackId: string, votes: number, nextTrackId: string): VoteEvent {
  return {
    type: "vote",
    payload: { trackId, guestId: "Maya", isVoted: true, votes, priority: votes, nextTrackId },
  };
}

export function getPayloads(server: ScriptedServer, type: Command["type"]): unknown[] {
  return server.commands
    .filter((command) => command.type === type)
    .map((command) => ("payload" in command ? command.payload : undefined));
}

/** Rejects commands of `type` with `code`, and acknowledges all others. */
export function rejectCommands(
  server: ScriptedServer,
  type: Command["type"],
  code: ErrorCode,
): void {
  server.onCommand = (command) =>
    server.acknowledgeCommand(
      command.type === type ? { error: { code, message: code } } : {},
      command,
    );
}
