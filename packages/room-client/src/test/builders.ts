import type { Battle, Guest, Room, Snapshot, Track } from "@aux-populi/api";

export function buildRoom(overrides: Partial<Room> = {}): Room {
  const now = Date.now();
  return {
    id: "room",
    code: "K7MQ4X",
    joinUrl: "https://party.example/r/K7MQ4X",
    name: "Rooftop Friday",
    theme: "sunset",
    mode: "voting",
    status: "open",
    createdAt: new Date(now).toISOString(),
    expiresAt: new Date(now + 24 * 3_600_000).toISOString(),
    cap: 8,
    requestLimit: 3,
    settings: {
      isFallbackEnabled: false,
      isExplicitBlocked: false,
      maxDurationMs: 0,
      repeatCooldownMs: 0,
      isLocked: false,
      areRequestsPaused: false,
    },
    nowPlayingId: null,
    nextTrackId: null,
    isPlaying: true,
    positionMs: 0,
    positionReportedAt: new Date(now).toISOString(),
    hostStatus: "online",
    ...overrides,
  };
}

export function buildGuest(id: string, overrides: Partial<Guest> = {}): Guest {
  return {
    id,
    roomId: "room",
    name: id,
    joinedAt: new Date().toISOString(),
    status: "active",
    streak: 0,
    ...overrides,
  };
}

export function buildTrack(id: string, overrides: Partial<Track> = {}): Track {
  return {
    id,
    roomId: "room",
    catalogId: `song-${id}`,
    title: `Title ${id}`,
    artist: `Artist ${id}`,
    durationMs: 180_000,
    artworkUrl: "",
    requestedBy: "host",
    isSeed: false,
    requestedAt: new Date().toISOString(),
    status: "queued",
    votes: 0,
    wins: 0,
    priority: 0,
    sequence: 0,
    ...overrides,
  };
}

export function buildBattle(overrides: Partial<Battle> = {}): Battle {
  return {
    id: "battle",
    roomId: "room",
    trackAId: "a",
    trackBId: "b",
    votesA: 0,
    votesB: 0,
    status: "open",
    winnerTrackId: null,
    championGuestId: null,
    closingPositionMs: 165_000,
    ...overrides,
  };
}

export function buildSnapshot(overrides: Partial<Snapshot> = {}): Snapshot {
  return {
    room: buildRoom(),
    guests: [],
    tracks: [],
    blockedSongs: [],
    viewer: { role: "host", votedTrackIds: [] },
    serverTime: new Date().toISOString(),
    ...overrides,
  };
}
