import { getFailureCode, type FailureCode } from "@aux-populi/api";
import { getNextTrack, type RoomClient, type RoomState } from "@aux-populi/room-client";
import { shallow } from "zustand/vanilla/shallow";

import type { LibrarySong, MusicService } from "~/services/music/MusicService";
import { toWireSong } from "~/services/music/toWireSong";

import { rankFallbackSongs } from "./fallbackOrder";
import type { FallbackProblem } from "./playbackStore";

/** More songs than a room plays in its 24 hours, so the sample is never exhausted early. */
const randomSongCount = 500;
export const maxAttemptCount = 10;
const attemptDelayMs = 1_000;
export const problemRetryDelayMs = 15_000;
const temporaryRejectionMs = 60_000;
const temporaryRejectionCodes: FailureCode[] = ["song_in_cooldown", "song_queued", "song_playing"];

export interface FallbackSupplierOptions {
  client: RoomClient;
  music: MusicService;
  onProblemChange: (problem: FallbackProblem | null) => void;
}

/** Offers songs to the server while nothing is up next. The server applies the restrictions. */
export class FallbackSupplier {
  /** The values on which `songs` and `excludedUntil` depend. */
  private inputs: unknown[] = [];
  private songs: LibrarySong[] | null = null;
  /** For each rejected `catalogId`, the time at which it may be offered again. */
  private excludedUntil = new Map<string, number>();
  private previousState: RoomState | null = null;
  /** The source of the last song offered. Undefined if none was, or its track was replaced. */
  private offeredPlaylistId: string | null | undefined;
  private isSupplying = false;
  private retryAt = 0;

  constructor(private readonly options: FallbackSupplierOptions) {}

  /** A null `playlistId` selects random songs. Safe to call at any rate. */
  supplySong(state: RoomState, playlistId: string | null): void {
    if (this.isSupplying) return;
    this.applyChanges(state, playlistId);
    this.removeTrackOfPreviousSource(state, playlistId);
    const { settings, nextTrackId } = state.room;
    if (!settings.isFallbackEnabled || nextTrackId !== null) {
      this.retryAt = 0;
      this.options.onProblemChange(null);
    } else if (Date.now() >= this.retryAt) {
      void this.runAttempts(state, playlistId);
    }
  }

  private applyChanges(state: RoomState, playlistId: string | null): void {
    const inputs = [playlistId, state.blockedSongs.length, ...Object.values(state.room.settings)];
    if (!shallow(inputs, this.inputs)) {
      this.inputs = inputs;
      this.songs = null;
      this.excludedUntil.clear();
      this.retryAt = 0;
    }
    const previous = this.previousState ?? state;
    this.previousState = state;
    if (previous.room.nowPlayingId !== state.room.nowPlayingId) this.retryAt = 0;
    // A removed track leaves no history, so its song would be the first candidate again.
    const nextTrack = getNextTrack(previous);
    if (nextTrack && !state.tracks[nextTrack.id]) {
      this.excludedUntil.set(nextTrack.catalogId, Infinity);
    }
  }

  private removeTrackOfPreviousSource(state: RoomState, playlistId: string | null): void {
    const nextTrack = getNextTrack(state);
    const hasSourceChanged = ![undefined, playlistId].includes(this.offeredPlaylistId);
    if (!hasSourceChanged || !nextTrack?.isFallback) return;
    this.offeredPlaylistId = undefined;
    // If the removal fails, one more song of the previous source plays.
    this.options.client.sendCommand("remove", { trackId: nextTrack.id }).catch(() => undefined);
  }

  private async runAttempts(state: RoomState, playlistId: string | null): Promise<void> {
    this.isSupplying = true;
    this.offeredPlaylistId = playlistId;
    const problem = await this.offerSongs(state, playlistId);
    // After a problem the source is loaded again, as the host may have edited the playlist.
    if (problem) this.songs = null;
    this.retryAt = Date.now() + (problem ? problemRetryDelayMs : attemptDelayMs);
    this.isSupplying = false;
    this.options.onProblemChange(problem);
  }

  private async offerSongs(
    state: RoomState,
    playlistId: string | null,
  ): Promise<FallbackProblem | null> {
    this.songs ??= await this.loadSongs(playlistId).catch(() => null);
    if (!this.songs) return "sourceUnavailable";
    const candidates = rankFallbackSongs(this.songs, state).filter(
      (song) => (this.excludedUntil.get(song.catalogId) ?? 0) <= Date.now(),
    );
    for (const song of candidates.slice(0, maxAttemptCount)) {
      const code = await this.enqueueSong(song);
      if (!code?.startsWith("song_")) return null;
      const exclusionMs = temporaryRejectionCodes.includes(code) ? temporaryRejectionMs : Infinity;
      this.excludedUntil.set(song.catalogId, Date.now() + exclusionMs);
    }
    return candidates.length > maxAttemptCount ? null : "noEligibleSong";
  }

  private loadSongs(playlistId: string | null): Promise<LibrarySong[]> {
    const { music } = this.options;
    return playlistId === null
      ? music.getRandomSongs(randomSongCount)
      : music.getPlaylistSongs(playlistId);
  }

  /** Resolves with the failure code, or with null if the server accepted the song. */
  private enqueueSong(song: LibrarySong): Promise<FailureCode | null> {
    return this.options.client
      .sendCommand("enqueue", { song: toWireSong(song), kind: "fallback" })
      .then(() => null, getFailureCode);
  }
}
