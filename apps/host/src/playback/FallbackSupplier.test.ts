import type { ErrorCode } from "@aux-populi/api";
import { buildRoom, buildTrack } from "@aux-populi/room-client/src/test";

import { fakePlaylists, fakeSongs } from "../../dev/music/fakeCatalog";
import {
  advanceTime,
  startParty,
  trackB,
  type ScriptedParty,
} from "../../dev/testing/room/scriptedParty";
import { maxAttemptCount, problemRetryDelayMs } from "./FallbackSupplier";

const settings = { ...buildRoom().settings, isFallbackEnabled: true };
const playlist = fakePlaylists[1];
const [firstSongId, secondSongId] = playlist.catalogIds;

interface FallbackOptions {
  playlistId?: string | null;
  rejections?: Record<string, ErrorCode>;
  arrange?: (party: ScriptedParty) => void;
}

function startFallbackParty(options: FallbackOptions = {}) {
  const { playlistId = playlist.playlistId, rejections = {}, arrange } = options;
  return startParty({
    trackCount: 1,
    room: { settings },
    arrange(party) {
      const { setFallbackPlaylist } = party.phone.manager.defaultsStore.getState();
      setFallbackPlaylist(playlistId === null ? null : { playlistId, name: "Playlist" });
      party.server.getRejectionCode = (command) =>
        command.type === "enqueue" ? rejections[command.payload.song.catalogId] : undefined;
      arrange?.(party);
    },
  });
}

const getOfferedIds = ({ server }: ScriptedParty) =>
  server.getPayloads("enqueue").map(({ song }) => song.catalogId);

const rejectAll = (catalogIds: string[], code: ErrorCode) =>
  Object.fromEntries(catalogIds.map((catalogId) => [catalogId, code]));

const buildPlayedTrack = (catalogId: string, playIndex: number) =>
  buildTrack(catalogId, { catalogId, playIndex, status: "played" });

it("offers nothing while the setting is off", async () => {
  const party = await startParty({ trackCount: 1 });

  await advanceTime(5_000);

  expect(getOfferedIds(party)).toEqual([]);
});

it("offers nothing while a track is up next", async () => {
  const party = await startParty({ room: { settings, nextTrackId: trackB.id } });

  await advanceTime(5_000);

  expect(getOfferedIds(party)).toEqual([]);
});

it("offers nothing from a phone that is not the playback device", async () => {
  const party = await startParty({ trackCount: 0, room: { settings, hostDeviceId: "other" } });

  expect(getOfferedIds(party)).toEqual([]);
});

it("offers the playlist's first song while the last request still plays", async () => {
  const { server } = await startFallbackParty();

  const expected = [{ kind: "fallback", song: { catalogId: firstSongId } }];
  expect(server.getPayloads("enqueue")).toMatchObject(expected);
});

it("offers a random song when no playlist is chosen", async () => {
  const party = await startFallbackParty({
    playlistId: null,
    arrange: ({ phone }) =>
      jest.spyOn(phone.music, "getRandomSongs").mockResolvedValue([{ ...trackB, artworkUrl: "" }]),
  });

  expect(getOfferedIds(party)).toEqual([trackB.catalogId]);
});

it("passes over a song that the room has played", async () => {
  const party = await startFallbackParty({
    arrange: ({ server }) => server.tracks.push(buildPlayedTrack(firstSongId, 1)),
  });

  expect(getOfferedIds(party)).toEqual([secondSongId]);
});

it("repeats the least recently played song once the source is exhausted", async () => {
  const playedTracks = playlist.catalogIds.map((catalogId, index) =>
    buildPlayedTrack(catalogId, 10 - index),
  );

  const party = await startFallbackParty({
    arrange: ({ server }) => server.tracks.push(...playedTracks),
  });

  expect(getOfferedIds(party)).toEqual([playlist.catalogIds.at(-1)]);
});

it("never offers a song that was unplayable", async () => {
  const playedTracks = playlist.catalogIds.map((catalogId, index) => ({
    ...buildPlayedTrack(catalogId, index + 1),
    isUnplayable: index === 0,
  }));

  const party = await startFallbackParty({
    arrange: ({ server }) => server.tracks.push(...playedTracks),
  });

  expect(getOfferedIds(party)).toEqual([secondSongId]);
});

it("offers another song after the host removes the fallback track", async () => {
  const party = await startFallbackParty();
  const track = buildTrack("fallback", { catalogId: firstSongId, isFallback: true });
  party.server.commitChanges({ nextTrackId: track.id }, [track]);

  party.server.commitChanges({ nextTrackId: null }, [{ ...track, status: "removed" }]);
  await advanceTime();

  expect(getOfferedIds(party)).toEqual([firstSongId, secondSongId]);
});

it("removes the queued fallback track when the host chooses another playlist", async () => {
  const party = await startFallbackParty();
  const track = buildTrack("fallback", { catalogId: firstSongId, isFallback: true });
  party.server.commitChanges({ nextTrackId: track.id }, [track]);

  party.phone.manager.defaultsStore.getState().setFallbackPlaylist(fakePlaylists[0]);
  await advanceTime(5_000);

  expect(party.server.getPayloads("remove")).toEqual([{ trackId: track.id }]);
});

it("moves on past an explicit song and a blocked song", async () => {
  const party = await startFallbackParty({
    rejections: { [firstSongId]: "song_explicit", [secondSongId]: "song_blocked" },
  });

  expect(getOfferedIds(party)).toEqual(playlist.catalogIds.slice(0, 3));
});

it("says so when every song is rejected, and offers none of them twice", async () => {
  const party = await startFallbackParty({
    rejections: rejectAll(playlist.catalogIds, "song_too_long"),
  });

  await advanceTime(120_000);

  expect(getOfferedIds(party)).toEqual(playlist.catalogIds);
  expect(party.phone.getPlaybackState().fallbackProblem).toBe("noEligibleSong");
});

it("offers rejected songs again when the settings change", async () => {
  const party = await startFallbackParty({
    rejections: rejectAll(playlist.catalogIds, "song_too_long"),
  });
  party.server.getRejectionCode = () => undefined;

  party.server.commitChanges({ settings: { ...settings, maxDurationMs: 600_000 } });
  await advanceTime();

  expect(getOfferedIds(party)).toEqual([...playlist.catalogIds, firstSongId]);
  expect(party.phone.getPlaybackState().fallbackProblem).toBeNull();
});

it("offers a song in its cooldown again after a minute", async () => {
  const party = await startFallbackParty({
    rejections: rejectAll(playlist.catalogIds, "song_in_cooldown"),
  });

  await advanceTime(90_000);

  expect(getOfferedIds(party)).toEqual([...playlist.catalogIds, ...playlist.catalogIds]);
});

it("limits the attempts that it makes without a delay", async () => {
  const catalogIds = fakeSongs.map((song) => song.catalogId);

  const party = await startFallbackParty({
    playlistId: null,
    rejections: rejectAll(catalogIds, "song_too_long"),
  });

  expect(getOfferedIds(party)).toHaveLength(maxAttemptCount);
});

it("says so when the playlist cannot be loaded", async () => {
  const { phone } = await startFallbackParty({ playlistId: "deleted" });

  expect(phone.getPlaybackState().fallbackProblem).toBe("sourceUnavailable");
});

it("loads the source again after the library was unreachable", async () => {
  const party = await startFallbackParty({
    arrange: ({ phone }) => phone.music.setNetworkAvailable(false),
  });

  party.phone.music.setNetworkAvailable(true);
  await advanceTime(problemRetryDelayMs);

  expect(getOfferedIds(party)).toEqual([firstSongId]);
});
