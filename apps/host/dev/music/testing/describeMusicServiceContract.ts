import type { LibrarySong, MusicService } from "../../../src/services/music/MusicService";
import { PlaybackRecorder } from "./PlaybackRecorder";

/** A linked service whose library holds the songs that the suite names. */
export interface ContractSubject {
  music: MusicService;
  setNetworkAvailable(isNetworkAvailable: boolean): void;
  /** Calls `preloadSongs` and resolves once the song is on the device. */
  preloadSong(catalogId: string): Promise<void>;
}

export async function findSong(music: MusicService, title: string): Promise<LibrarySong> {
  const [song] = await music.search(title);
  if (!song) throw new Error(`find song: no match for title=${title}`);
  return song;
}

/** The behavior that every `MusicService` shares. "Satellite Crush" must be unplayable. */
export function describeMusicServiceContract(createSubject: () => Promise<ContractSubject>): void {
  let subject: ContractSubject;
  let music: MusicService;
  let recorder: PlaybackRecorder;
  let song: LibrarySong;

  beforeEach(async () => {
    subject = await createSubject();
    music = subject.music;
    recorder = new PlaybackRecorder(music);
    song = await findSong(music, "Orbit Me");
  });
  afterEach(() => music.unlinkLibrary());

  describe("link", () => {
    it("reports permission and a subscription", async () => {
      expect([await music.permission(), await music.hasSubscription()]).toEqual(["granted", true]);
    });

    it("reports an unreachable library", async () => {
      subject.setNetworkAvailable(false);
      expect(await music.permission()).toBe("unreachable");
    });

    it("refuses access after unlinking", async () => {
      await music.unlinkLibrary();
      expect(await music.permission()).toBe("undetermined");
      await expect(music.search("orbit")).rejects.toMatchObject({ code: "unauthorized" });
    });
  });

  describe("search", () => {
    it.each([
      ["deja", "Déjà Vu Avenue"],
      ["  JUNO park orbit ", "Orbit Me"],
      ["orbit me juno", "Orbit Me"],
      ["don't tell", "Don’t Tell the Neighbors"],
      ["don’t tell", "Don’t Tell the Neighbors"],
      ["kitch", "Kitchen Disco"],
      ["東京", "東京ソーダ水"],
    ])("ranks the match for %p first", async (term, expectedTitle) => {
      expect((await findSong(music, term)).title).toBe(expectedTitle);
    });

    it.each(["", "  ", "%", "zzzzqqqq"])("finds nothing for %p", async (term) => {
      expect(await music.search(term)).toEqual([]);
    });
  });

  describe("artwork", () => {
    it("gives each album one artwork id", async () => {
      const albumSong = await findSong(music, "Déjà Vu Avenue");
      const sameAlbumSong = await findSong(music, "Slow Wave Summer");
      expect(albumSong.artworkId).toMatch(/^[\w-]{1,64}$/);
      expect(sameAlbumSong.artworkId).toBe(albumSong.artworkId);
      expect(song.artworkId).not.toBe(albumSong.artworkId);
    });

    it.each(["small", "large"] as const)("returns a %s image", async (size) => {
      const actual = await music.getArtwork(song.catalogId, size);
      expect(actual.type).toMatch(/^image\/(jpeg|png|webp)$/);
      expect(actual.size).toBeGreaterThan(0);
    });

    it("has no artwork for a song without a cover", async () => {
      const { catalogId, artworkId, artworkUrl } = await findSong(music, "Untitled Demo");
      expect({ artworkId, artworkUrl }).toEqual({ artworkId: undefined, artworkUrl: "" });
      expect(await music.getArtworkSource(catalogId, "small")).toBeNull();
      await expect(music.getArtwork(catalogId, "small")).rejects.toMatchObject({
        code: "not_found",
      });
    });
  });

  describe("favorites and playlists", () => {
    it("stores a favorite", async () => {
      const { catalogId } = await findSong(music, "Kitchen Disco");
      expect(await music.isFavorite(catalogId)).toBe(false);
      await music.addFavorite(catalogId);
      expect(await music.isFavorite(catalogId)).toBe(true);
    });

    it("accepts a song that is a favorite already", async () => {
      await music.addFavorite(song.catalogId);
      await expect(music.addFavorite(song.catalogId)).resolves.toBeUndefined();
    });

    it("rejects a favorite without the network", async () => {
      subject.setNetworkAvailable(false);
      await expect(music.addFavorite(song.catalogId)).rejects.toMatchObject({ code: "network" });
    });

    it("creates a playlist with its songs in order", async () => {
      const name = "Zoë & Sam's 結婚式";
      const expectedIds = [song.catalogId, (await findSong(music, "Kitchen Disco")).catalogId];
      await music.createPlaylist(name, expectedIds);

      const playlist = (await music.getPlaylists()).find((candidate) => candidate.name === name);
      const actualSongs = await music.getPlaylistSongs(playlist?.playlistId ?? "");
      expect(playlist?.songCount).toBe(2);
      expect(actualSongs.map(({ catalogId }) => catalogId)).toEqual(expectedIds);
    });

    it("returns the requested number of random songs", async () => {
      expect(await music.getRandomSongs(3)).toHaveLength(3);
    });
  });

  describe("playback", () => {
    it("reports the start and then an advancing position", async () => {
      await music.play(song.catalogId);
      const start = await recorder.waitForEvent("playing");
      const progress = await recorder.waitForEvent("position");
      expect(start).toMatchObject({ type: "playing", catalogId: song.catalogId });
      expect(progress.positionMs).toBeGreaterThan(start.positionMs);
    });

    it("plays from a start position to the end", async () => {
      const startPositionMs = song.durationMs - 1000;
      await music.play(song.catalogId, { startPositionMs });
      const start = await recorder.waitForEvent("playing");
      const end = await recorder.waitForEvent("ended");
      expect(start.positionMs).toBeGreaterThanOrEqual(startPositionMs);
      expect(end).toMatchObject({ type: "ended", catalogId: song.catalogId });
    });

    it("resumes from the paused position", async () => {
      await music.play(song.catalogId);
      await recorder.waitForEvent("position");
      await music.pause();
      const pause = await recorder.waitForEvent("paused");
      await music.resumePlayback();
      const resumption = await recorder.waitForEvent("playing");
      expect(pause.positionMs).toBeGreaterThan(0);
      expect(resumption.positionMs).toBeGreaterThanOrEqual(pause.positionMs);
    });

    it("emits no event of a replaced song", async () => {
      const nextSong = await findSong(music, "Déjà Vu Avenue");
      await music.play(song.catalogId);
      await recorder.waitForEvent("position");
      const eventCount = recorder.events.length;
      await music.play(nextSong.catalogId);
      await recorder.waitForEvent("playing");
      expect(recorder.events[eventCount]).toMatchObject({
        type: "playing",
        catalogId: nextSong.catalogId,
      });
    });

    it("reports a broken song as unplayable", async () => {
      const { catalogId } = await findSong(music, "Satellite Crush");
      await music.play(catalogId);
      expect(await recorder.waitForEvent("error")).toMatchObject({ catalogId, code: "unplayable" });
    });

    it("reports a network error, not an unplayable song, without the network", async () => {
      subject.setNetworkAvailable(false);
      await music.play(song.catalogId);
      expect(await recorder.waitForEvent("error")).toMatchObject({ code: "network" });
    });

    it("plays a preloaded song without the network", async () => {
      await subject.preloadSong(song.catalogId);
      subject.setNetworkAvailable(false);
      await music.play(song.catalogId);
      expect((await recorder.waitForEvent("playing")).type).toBe("playing");
    });

    it("needs the network again after the cache is cleared", async () => {
      await subject.preloadSong(song.catalogId);
      await music.clearSongCache();
      subject.setNetworkAvailable(false);
      await music.play(song.catalogId);
      expect(await recorder.waitForEvent("playing")).toMatchObject({ code: "network" });
    });
  });
}
