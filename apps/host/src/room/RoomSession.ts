import type { ApiClient } from "@aux-populi/api";
import {
  getServerTimeMs,
  RoomClient,
  type CloseReason,
  type RoomStoreState,
} from "@aux-populi/room-client";

import { FallbackSupplier } from "~/playback/FallbackSupplier";
import { PlaybackController } from "~/playback/PlaybackController";
import type { FallbackProblem } from "~/playback/playbackStore";
import type { Services } from "~/services/Services";
import type { RoomDefaultsStore } from "~/stores/roomDefaultsStore";

import { LibraryRelay } from "./LibraryRelay";
import type { RoomStorage, SavedRoom } from "./RoomStorage";

const tickIntervalMs = 1_000;

export interface RoomSessionOptions {
  services: Pick<Services, "apiUrl" | "WebSocket" | "music">;
  api: ApiClient;
  token: string;
  deviceId: string;
  savedRoom: SavedRoom;
  storage: RoomStorage;
  defaultsStore: RoomDefaultsStore;
  /** Called when the server closed the room, or with `expired` at `expiresAt` while offline. */
  onEnd: (reason: CloseReason) => void;
}

/** One open room on this phone: its connection, playback, library relay and persistence. */
export class RoomSession {
  readonly client: RoomClient;
  readonly playback: PlaybackController;
  private readonly relay: LibraryRelay;
  private readonly fallback: FallbackSupplier;
  private readonly stopFunctions: (() => void)[];

  constructor(private readonly options: RoomSessionOptions) {
    const { services, api, token, deviceId, savedRoom } = options;
    const { music } = services;
    const { roomState, advances, player } = savedRoom;
    const client = new RoomClient({
      serverUrl: services.apiUrl,
      WebSocket: services.WebSocket,
      code: roomState.room.code,
      token,
      deviceId,
      initialState: roomState,
      onEvent: (event) => this.relay.handleEvent(event),
    });
    this.client = client;
    this.relay = new LibraryRelay({ roomId: roomState.room.id, client, api, music });
    this.fallback = new FallbackSupplier({
      client,
      music,
      onProblemChange: (problem) => this.setFallbackProblem(problem),
    });
    this.playback = new PlaybackController({
      client,
      music,
      deviceId,
      advances,
      savedPlayer: player,
      onChange: () => this.handlePlaybackChange(),
    });
    const timer = setInterval(() => this.handleTick(), tickIntervalMs);
    this.stopFunctions = [
      () => clearInterval(timer),
      // The player's events also arrive where timers are suspended in the background.
      music.subscribeToPlayback(() => this.checkDeadlines()),
      client.store.subscribe((state, previous) => this.handleRoomChange(state, previous)),
    ];
  }

  /** Runs every second. Call it once after construction, to publish the initial state. */
  handleTick(): void {
    this.checkDeadlines();
    this.playback.reconcile();
  }

  /** Call it when the app returns to the foreground, where the socket may be dead. */
  handleForeground(): void {
    this.client.probeConnection();
    this.handleTick();
  }

  /** Stops the player and the connection. The saved room is left as it is. */
  close(): void {
    for (const stop of this.stopFunctions) stop();
    this.playback.close();
    this.relay.close();
    this.client.close();
  }

  private checkDeadlines(): void {
    const expiresAt = Date.parse(this.options.savedRoom.roomState.room.expiresAt);
    if (getServerTimeMs(this.client.store.getState()) >= expiresAt) this.options.onEnd("expired");
    else this.client.checkConnection();
  }

  private handleRoomChange(state: RoomStoreState, previous: RoomStoreState): void {
    if (state.closeReason) {
      this.options.onEnd(state.closeReason);
      return;
    }
    if (state.status === "online" && state.roomState) {
      this.options.defaultsStore.getState().rememberRoom(state.roomState.room);
      if (previous.status !== "online") this.playback.handleConnect();
    }
    this.playback.reconcile();
  }

  private handlePlaybackChange(): void {
    const { roomState, status } = this.client.store.getState();
    if (!roomState) return;
    const { advances, store, positionStore } = this.playback;
    const { track, isPaused } = store.getState();
    const { positionMs } = positionStore.getState();
    const player = { trackId: track?.id ?? null, positionMs, isPaused };
    this.options.storage.saveRoom({ roomState, advances, player });

    // Until the advances are acknowledged, `nextTrackId` is out of date.
    if (status === "online" && advances.length === 0 && this.playback.isPlaybackDevice()) {
      const { fallbackPlaylist } = this.options.defaultsStore.getState();
      this.fallback.supplySong(roomState, fallbackPlaylist?.playlistId ?? null);
    }
  }

  private setFallbackProblem(fallbackProblem: FallbackProblem | null): void {
    const { store } = this.playback;
    if (store.getState().fallbackProblem !== fallbackProblem) store.setState({ fallbackProblem });
  }
}
