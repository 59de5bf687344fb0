import { getFailureCode } from "@aux-populi/api";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { getTrackTally } from "./optimisticVotes";
import { RoomClient } from "./RoomClient";
import { heartbeatIntervalMs, heartbeatTimeoutMs, stalledAttemptMs } from "./RoomSocket";
import { buildBattle, buildRoom, buildSnapshot, buildTrack, ScriptedServer } from "./test";

let server: ScriptedServer;
let client: RoomClient;

const track = buildTrack("a", { votes: 2 });
const buildGuestSnapshot = () =>
  buildSnapshot({ tracks: [track], viewer: { role: "guest", guestId: "maya", votedTrackIds: [] } });
const getStatus = () => client.store.getState().status;

beforeEach(async () => {
  vi.useFakeTimers();
  server = new ScriptedServer();
  client = new RoomClient({
    serverUrl: "https://party.example",
    code: "K7MQ4X",
    token: "token",
    WebSocket: server.WebSocket,
  });
  await vi.advanceTimersByTimeAsync(0);
  server.acceptConnection(buildGuestSnapshot());
});

afterEach(() => {
  client.close();
  vi.useRealTimers();
});

describe("the connection", () => {
  it("uses a secure socket for a secure server", () => {
    expect(server.sockets[0]?.url).toBe("wss://party.example/ws?room=K7MQ4X&token=token");
  });

  it("reconnects after a restart code", async () => {
    server.closeConnection(4000);
    await vi.advanceTimersByTimeAsync(2_000);
    expect([getStatus(), server.hasPendingConnection()]).toEqual(["reconnecting", true]);
  });

  it("stops after a kick", async () => {
    server.closeConnection(4500);
    await vi.advanceTimersByTimeAsync(60_000);
    expect([client.store.getState().closeReason, server.sockets.length]).toEqual(["kicked", 1]);
  });

  it("reconnects on a roomVersion gap", () => {
    server.sendEvent({ type: "pause", roomVersion: 3, payload: {} });
    expect(getStatus()).toBe("reconnecting");
  });

  it("ignores a frame that the snapshot already holds", () => {
    server.sendEvent({
      type: "pause",
      roomVersion: 1,
      payload: { room: buildRoom({ isPlaying: false }) },
    });
    expect(client.store.getState().roomState?.room.isPlaying).toBe(true);
  });

  it("stays online while heartbeats are answered", async () => {
    await vi.advanceTimersByTimeAsync(3 * heartbeatIntervalMs);
    expect([getStatus(), server.heartbeatCount]).toEqual(["online", 3]);
  });

  it("replaces a socket that does not answer a heartbeat", async () => {
    server.shouldAnswerHeartbeats = false;
    await vi.advanceTimersByTimeAsync(heartbeatIntervalMs + heartbeatTimeoutMs);
    expect(getStatus()).toBe("reconnecting");
  });

  it("detects a dead socket within the heartbeat timeout of a probe", async () => {
    server.shouldAnswerHeartbeats = false;
    client.probeConnection();
    await vi.advanceTimersByTimeAsync(heartbeatTimeoutMs);
    expect(getStatus()).toBe("reconnecting");
  });

  it("reconnects from checkConnection while the backoff timer does not run", async () => {
    server.closeConnection();
    vi.setSystemTime(Date.now() + stalledAttemptMs);
    client.checkConnection();
    await vi.advanceTimersByTimeAsync(0);
    expect(server.hasPendingConnection()).toBe(true);
  });

  it("measures the offset of the server's clock", () => {
    server.sendSnapshot(buildSnapshot({ serverTime: new Date(Date.now() + 90_000).toISOString() }));
    expect(client.store.getState().clockOffsetMs).toBe(90_000);
  });

  it("keeps a battle's result when the same frame opens the next battle", () => {
    const decidedBattle = buildBattle({ status: "decided", winnerTrackId: "a" });
    server.commitEvents(
      { type: "battleResult", payload: { battle: decidedBattle } },
      {
        type: "skip",
        payload: { room: buildRoom({ battleId: "next" }), battle: buildBattle({ id: "next" }) },
      },
    );
    expect(client.store.getState().battleResult).toEqual(decidedBattle);
  });
});

describe("a command", () => {
  const sendRequest = () =>
    client.sendCommand("request", { catalogId: "song" }).then(() => "accepted", getFailureCode);

  it("rejects with the server's error code", async () => {
    const actual = sendRequest();
    server.acknowledgeCommand({ error: { code: "song_blocked", message: "" } });
    expect(await actual).toBe("song_blocked");
  });

  it("rejects at once while offline", async () => {
    server.closeConnection();
    expect(await sendRequest()).toBe("offline");
  });

  it("times out without an acknowledgment", async () => {
    const actual = sendRequest();
    await vi.advanceTimersByTimeAsync(10_000);
    expect(await actual).toBe("timeout");
  });

  it("is sent again with the same commandId after a reconnect", async () => {
    void sendRequest();
    server.closeConnection();
    await vi.advanceTimersByTimeAsync(2_000);
    server.acceptConnection(buildGuestSnapshot());
    expect(server.commands).toEqual([server.commands[0], server.commands[0]]);
  });
});

describe("castVote", () => {
  const castVote = () => client.castVote({ trackId: "a", isVoted: true }).catch(getFailureCode);

  function getTally() {
    const { roomState, pendingVotes } = client.store.getState();
    return getTrackTally(roomState!, pendingVotes, roomState!.tracks.a!);
  }

  it("shows the vote before the server answers", () => {
    void castVote();
    expect(getTally()).toEqual({ votes: 3, isVoted: true });
  });

  it("counts the vote once between its event and its acknowledgment", () => {
    void castVote();
    server.commitEvents({
      type: "vote",
      payload: {
        trackId: "a",
        guestId: "maya",
        isVoted: true,
        votes: 3,
        priority: 3,
        nextTrackId: "a",
      },
    });
    expect(getTally()).toEqual({ votes: 3, isVoted: true });
  });

  it("rolls back a rejected vote", async () => {
    const result = castVote();
    server.acknowledgeCommand({ error: { code: "voting_disabled", message: "" } });
    await result;
    expect(getTally()).toEqual({ votes: 2, isVoted: false });
  });
});
