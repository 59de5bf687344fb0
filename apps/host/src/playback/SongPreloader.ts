import type { Track } from "@aux-populi/api";
import { shallow } from "zustand/vanilla/shallow";

import { maxPreloadedSongCount, type MusicService } from "~/services/music/MusicService";

/** `preloadSongs` retries failed downloads only when it is called again. */
const preloadRetryIntervalMs = 30_000;

/** Keeps the current track and the next three downloaded. */
export class SongPreloader {
  private catalogIds: string[] = [];
  private retryAt = Infinity;

  constructor(private readonly music: MusicService) {}

  /** Takes the tracks in play order. Safe to call at any rate. */
  preloadTracks(tracks: Track[]): void {
    const catalogIds = tracks.slice(0, maxPreloadedSongCount).map((track) => track.catalogId);
    if (shallow(catalogIds, this.catalogIds) && Date.now() < this.retryAt) return;
    this.catalogIds = catalogIds;
    this.retryAt = Date.now() + preloadRetryIntervalMs;
    this.music.preloadSongs(catalogIds);
  }

  /** Makes the next `preloadTracks` call retry the failed downloads. */
  expireRequest(): void {
    this.retryAt = 0;
  }
}
