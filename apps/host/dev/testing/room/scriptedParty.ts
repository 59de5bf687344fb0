import type { Room, Track } from "@aux-populi/api";
import { buildTrack } from "@aux-populi/room-client/src/test";

import { fakeSongs } from "../../music/fakeCatalog";
import { FakeApi, testToken } from "../FakeApi";
import { ScriptedRoom } from "./ScriptedRoom";
import { TestPhone } from "./TestPhone";

export interface ScriptedParty {
  phone: TestPhone;
  server: ScriptedRoom;
  api: FakeApi;
}

interface PartyOptions {
  /** The first track is the current one, and the others are queued in order. */
  trackCount?: number;
  room?: Partial<Room>;
  /** Runs before the room opens. */
  arrange?: (party: ScriptedParty) => void;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Returns a track on a song of the fake catalog. Its id equals its `catalogId`. */
export function buildSongTrack(index: number, overrides: Partial<Track> = {}): Track {
  const song = fakeSongs[index];
  if (!song) throw new RangeError(`build track: index=${index} is outside the catalog`);
  const { catalogId, title, artist, durationMs } = song;
  return buildTrack(catalogId, {
    catalogId,
    title,
    artist,
    durationMs,
    sequence: index,
    requestedAt: new Date(index).toISOString(),
    ...overrides,
  });
}

export const trackA = buildSongTrack(0);
export const trackB = buildSongTrack(1);
export const trackC = buildSongTrack(2);
export const trackD = buildSongTrack(3);

export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Opens a room on a `TestPhone` and connects it, on fake timers. */
export async function startParty(options: PartyOptions = {}): Promise<ScriptedParty> {
  const tracks = Array.from({ length: options.trackCount ?? 4 }, (_, index) =>
    buildSongTrack(index, { status: index === 0 ? "playing" : "queued" }),
  );
  const server = new ScriptedRoom(tracks, options.room);
  const api = new FakeApi();
  const phone = new TestPhone({
    apiUrl: "http://api.test",
    token: testToken,
    WebSocket: server.WebSocket,
    fetch: api.fetch,
  });
  const party = { phone, server, api };
  await phone.launchApp();
  options.arrange?.(party);
  phone.manager.openRoom(server.room);
  await acceptConnection(server);
  return party;
}

/** Clears the recorded commands, then accepts the socket that follows the phone's backoff. */
export async function acceptConnection(server: ScriptedRoom): Promise<void> {
  await advanceTime();
  while (!server.hasPendingConnection()) await advanceTime(100);
  server.commands.length = 0;
  server.acceptConnection(server.getSnapshot());
  await advanceTime();
}

/** Plays the current song to its end. */
export async function finishSong(phone: TestPhone): Promise<void> {
  phone.music.finishSong();
  await advanceTime();
}
