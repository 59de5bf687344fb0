import type { CommittedEvent, ErrorCode, Room, Snapshot, Track } from "@aux-populi/api";
import {
  buildGuest,
  buildRoom,
  buildSnapshot,
  ScriptedServer,
} from "@aux-populi/room-client/src/test";
import { act, render, screen, waitFor, within } from "@testing-library/react";
import { userEvent } from "@testing-library/user-event";
import { expect, vi } from "vitest";

import { App } from "../App";
import { saveSession } from "../stores/identity";

export const roomCode = "K7MQ4X";

export type SnapshotOverrides = Partial<Omit<Snapshot, "room">> & { room?: Partial<Room> };

/** A snapshot of a room with Sam, who is the viewer, and Maya. */
export function buildGuestSnapshot({ room, ...overrides }: SnapshotOverrides = {}): Snapshot {
  return buildSnapshot({
    room: buildRoom(room),
    guests: [buildGuest("maya", { name: "Maya" }), buildGuest("sam", { name: "Sam" })],
    viewer: { role: "guest", guestId: "sam", votedTrackIds: [] },
    ...overrides,
  });
}

export function buildVoteEvent(track: Track, guestId: string, votes: number): CommittedEvent {
  const tally = { isVoted: true, votes, priority: votes, nextTrackId: track.id };
  return { type: "vote", payload: { trackId: track.id, guestId, ...tally } };
}

/** Renders the app at `path`. Every socket that it opens reaches the returned server. */
export function renderApp(path: string) {
  const server = new ScriptedServer();
  vi.stubGlobal("WebSocket", server.WebSocket);
  window.history.replaceState(null, "", path);
  render(<App />);

  const waitForConnection = () => waitFor(() => expect(server.hasPendingConnection()).toBe(true));
  return {
    server,
    user: userEvent.setup({ advanceTimers: vi.advanceTimersByTime }),
    waitForConnection,
    async acceptConnection(overrides?: SnapshotOverrides) {
      await waitForConnection();
      act(() => server.acceptConnection(buildGuestSnapshot(overrides)));
    },
    commitEvents: (...events: CommittedEvent[]) => act(() => server.commitEvents(...events)),
    closeConnection: (code?: number) => act(async () => server.closeConnection(code)),
    rejectCommand: (code: ErrorCode) =>
      act(async () => server.acknowledgeCommand({ error: { code, message: code } })),
  };
}

/** Renders the room of a guest who has joined, after its first snapshot. */
export async function renderRoom(overrides?: SnapshotOverrides) {
  saveSession(roomCode, "sam-token", "Sam");
  const app = renderApp(`/r/${roomCode}`);
  await app.acceptConnection(overrides);
  return app;
}

export function getTitles(listName: string): (string | null)[] {
  return within(screen.getByRole("list", { name: listName }))
    .getAllByTestId("title")
    .map((title) => title.textContent);
}

export function getButton(name: string | RegExp): HTMLElement {
  return screen.getByRole("button", { name });
}

export function advanceTime(durationMs: number): Promise<unknown> {
  return act(() => vi.advanceTimersByTimeAsync(durationMs));
}
