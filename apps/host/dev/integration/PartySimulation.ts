import type { Track } from "@aux-populi/api";
import { catalog } from "@aux-populi/e2e/support/catalog";
import { getCurrentTrack } from "@aux-populi/room-client";
import { expect } from "vitest";

import type { TestPhone } from "../testing/room/TestPhone";
import { waitUntil, waitUntilReported, type LiveParty } from "./LiveParty";
import { PartyActions } from "./PartyActions";
import type { SeededRandom } from "./SeededRandom";

const hourMs = 3_600_000;

/**
 * Runs a party in steps of simulated time. Each step makes random changes, moves the player and
 * the server's clock, and then fails if the phone stays silent although it has a track to play.
 */
export class PartySimulation {
  readonly actions: PartyActions;
  /** Every track that was ever in the room. */
  readonly acceptedTracks = new Map<string, Track>();
  /** One entry each time that a track was loaded and became audible, except after a failure. */
  readonly heardTrackIds: string[] = [];
  /** Tracks that the host skipped, heard or not. */
  readonly skippedTrackIds = new Set<string>();
  readonly counts = { dropout: 0, restart: 0, networkStall: 0 };

  private readonly phone: TestPhone;
  private isConnected = true;
  private isLibraryReachable = true;
  /** The track that a restart or a network failure unloaded, and that may therefore load again. */
  private reloadableTrackId: string | undefined;

  constructor(
    private readonly party: LiveParty,
    private readonly random: SeededRandom,
  ) {
    this.phone = party.phone;
    this.actions = new PartyActions(party, random);
    for (const { catalogId } of catalog) {
      if (random.hasChance(4)) this.phone.music.markUnplayable(catalogId);
    }
    party.observer.client.store.subscribe(({ roomState }, previous) => {
      if (roomState?.tracks === previous.roomState?.tracks) return;
      for (const track of Object.values(roomState?.tracks ?? {})) {
        this.acceptedTracks.set(track.id, track);
      }
    });
    this.recordHeardTracks();
  }

  async runParty(durationMs: number): Promise<void> {
    await this.actions.fillRoom();
    for (let elapsedMs = 0; elapsedMs < durationMs;) {
      // Every third hour is quiet, so that the queue also runs empty.
      await this.runGuestActions(Math.floor(elapsedMs / hourMs) % 3 === 2 ? 4 : 45);
      if (this.isConnected) await this.runHostCommands();
      await this.runPhoneEvents();
      const stepMs = 15_000 + this.random.getInteger(45_000);
      await this.advanceTime(stepMs);
      elapsedMs += stepMs;
    }
  }

  /** Reconnects the phone and plays what is left in the queue. */
  async drainQueue(): Promise<void> {
    if (!this.isConnected) await this.reconnectPhone();
    await this.actions.setFallback(false);
    await this.waitForAudio();
    while (this.phone.getPlaybackState().track) await this.advanceTime(hourMs / 6);
    await waitUntil(() => expect(getCurrentTrack(this.party.getServerState())).toBeNull());
  }

  private async runGuestActions(requestPercent: number): Promise<void> {
    if (this.random.hasChance(requestPercent)) await this.actions.requestSong();
    if (this.random.hasChance(50)) await this.actions.castVote();
    if (this.random.hasChance(3)) await this.actions.withdrawTrack();
  }

  private async runHostCommands(): Promise<void> {
    const { actions, random } = this;
    if (random.hasChance(1)) await actions.kickGuest();
    if (random.hasChance(2)) await actions.removeTrack();
    if (random.hasChance(2)) await actions.enqueueHostSong();
    if (random.hasChance(3)) await actions.changeMode();
    if (random.hasChance(3)) await actions.setFallback(random.hasChance(50));
  }

  // Nothing waits between these events, so they cross the reports that are in flight.
  private async runPhoneEvents(): Promise<void> {
    const { random, phone } = this;
    if (random.hasChance(4)) this.skipTrack();
    if (random.hasChance(2) && phone.music.getAudibleCatalogId()) {
      await phone.music.interruptPlayback();
      phone.playback.play();
    }
    if (this.isConnected && random.hasChance(3)) await this.disconnectPhone();
    else if (!this.isConnected && random.hasChance(10)) await this.reconnectPhone();
    if (random.hasChance(2)) await this.restartApp();
  }

  private skipTrack(): void {
    const { track } = this.phone.getPlaybackState();
    if (!track) return;
    this.skippedTrackIds.add(track.id);
    const isRacingEnd = this.random.hasChance(25);
    if (isRacingEnd && this.phone.music.getAudibleCatalogId()) this.phone.music.finishSong();
    this.phone.playback.skip(track.id);
    this.phone.playback.skip(track.id);
  }

  private async disconnectPhone(): Promise<void> {
    this.counts.dropout += 1;
    this.isConnected = false;
    this.isLibraryReachable = this.random.hasChance(30);
    this.phone.music.setNetworkAvailable(this.isLibraryReachable);
    if (this.random.hasChance(30)) {
      this.party.network.dropResponses();
      this.skipTrack();
    }
    await this.party.disconnectPhone();
  }

  private async reconnectPhone(): Promise<void> {
    this.isConnected = true;
    this.isLibraryReachable = true;
    await this.party.reconnectPhone();
  }

  private async restartApp(): Promise<void> {
    this.counts.restart += 1;
    this.reloadableTrackId = this.phone.getPlaybackState().track?.id;
    await this.phone.launchApp();
    this.phone.playback.play();
  }

  private async advanceTime(stepMs: number): Promise<void> {
    const { music } = this.phone;
    await this.party.server.advanceClock(stepMs);
    if (music.getAudibleCatalogId()) music.seekTo(music.getPositionMs() + stepMs);
    await this.waitForAudio();
  }

  private async waitForAudio(): Promise<void> {
    if (this.isConnected) {
      await waitUntilReported(this.phone);
      // Its acknowledgment follows every earlier event, and it marks the host as present.
      this.phone.session.client.probeConnection();
      await this.phone.session.client.sendCommand("settings", {});
    }
    await waitUntil(() => {
      if (this.phone.getPlaybackState().problem === "unplayableTracks") this.phone.playback.play();
      if (this.isConnected) this.checkOnlineAudio();
      else this.checkOfflineAudio();
    });
  }

  private checkOnlineAudio(): void {
    const state = this.party.getServerState();
    const track = getCurrentTrack(state);
    expect(this.phone.playback.advances).toEqual([]);
    expect(this.phone.getPlaybackState().track?.id).toBe(track?.id);
    this.checkAudibleTrack(track);
    expect(state.room.isPlaying).toBe(true);
    if (track) return;
    expect(state.room).toMatchObject({ nextTrackId: null, settings: { isFallbackEnabled: false } });
  }

  private checkOfflineAudio(): void {
    const { track, problem } = this.phone.getPlaybackState();
    const { music } = this.phone;
    if (track && !this.isLibraryReachable && problem === "network") {
      expect(music.getPreloadedCatalogIds()).not.toContain(track.catalogId);
      this.counts.networkStall += 1;
    } else {
      this.checkAudibleTrack(track);
    }
  }

  private checkAudibleTrack(expected: Track | null): void {
    const { status, problem } = this.phone.getPlaybackState();
    const actual = this.phone.music.getAudibleCatalogId();
    expect(actual, `status=${status} problem=${problem}`).toBe(expected?.catalogId ?? null);
  }

  private recordHeardTracks(): void {
    const { music } = this.phone;
    let startCount = 0;
    music.subscribeToPlayback((event) => {
      const { track } = this.phone.getPlaybackState();
      if (event.type === "error" && event.code === "network") this.reloadableTrackId = track?.id;
      if (event.type !== "playing" || music.getPlayHistory().length === startCount) return;
      startCount += 1;
      const trackId = track?.catalogId === event.catalogId ? track.id : `wrong:${event.catalogId}`;
      const isReload = trackId === this.reloadableTrackId && trackId === this.heardTrackIds.at(-1);
      if (!isReload) this.heardTrackIds.push(trackId);
      this.reloadableTrackId = undefined;
    });
  }
}
