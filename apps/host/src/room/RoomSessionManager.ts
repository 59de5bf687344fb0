import type { ApiClient, Room } from "@aux-populi/api";
import type { CloseReason } from "@aux-populi/room-client";
import { nanoid } from "nanoid/non-secure";
import { createStore } from "zustand/vanilla";

import type { Services } from "~/services/Services";
import { createRoomDefaultsStore, type RoomDefaultsStore } from "~/stores/roomDefaultsStore";

import { RoomSession } from "./RoomSession";
import { RoomStorage, type KeyValueStorage, type SavedRoom } from "./RoomStorage";

const deviceIdKey = "deviceId";

export interface RoomSessionState {
  /** `restoring` lasts until the saved room has been read. */
  status: "restoring" | "open" | "closed";
  /** Kept after it closed, so that its screens still render while they animate out. */
  session: RoomSession | null;
  /** Why the last session ended. Null if this phone closed it. */
  endReason: CloseReason | null;
}

export interface RoomSessionManagerOptions {
  services: Pick<Services, "apiUrl" | "WebSocket" | "music" | "secureStorage" | "crashReporter">;
  api: ApiClient;
  storage: KeyValueStorage;
}

/** Opens, restores and closes the phone's one `RoomSession`. */
export class RoomSessionManager {
  readonly store = createStore<RoomSessionState>(() => ({
    status: "restoring",
    session: null,
    endReason: null,
  }));
  readonly defaultsStore: RoomDefaultsStore;
  private readonly roomStorage: RoomStorage;
  private credentials: { token: string; deviceId: string } | null = null;
  /** Incremented to cancel a `start` call that is still reading storage. */
  private generation = 0;
  private lastClosedRoomId: string | undefined;
  /** A room that `openRoom` received while `start` was reading storage. */
  private requestedRoom: Room | null = null;

  constructor(private readonly options: RoomSessionManagerOptions) {
    this.defaultsStore = createRoomDefaultsStore(options.storage);
    this.roomStorage = new RoomStorage(options.storage, options.services.crashReporter);
  }

  /** Call it once the host is signed in. It reopens the saved room, with or without a network. */
  async start(token: string): Promise<void> {
    const generation = ++this.generation;
    const [deviceId, savedRoom] = await Promise.all([
      this.loadDeviceId(),
      this.roomStorage.loadRoom(),
    ]);
    if (generation !== this.generation) return;
    this.credentials = { token, deviceId };
    this.lastClosedRoomId = undefined;
    if (savedRoom) this.openSession(savedRoom);
    else this.store.setState({ status: "closed" });
    if (this.requestedRoom) this.openRoom(this.requestedRoom);
  }

  /** Stops the session and keeps the saved room for the next `start`. */
  stop(): void {
    this.generation += 1;
    this.credentials = null;
    this.requestedRoom = null;
    this.getOpenSession()?.close();
    this.store.setState({ status: "closed" });
  }

  /** Does nothing if `room` is open already, or if a stale response names a room that ended. */
  openRoom(room: Room): void {
    this.requestedRoom = this.credentials ? null : room;
    if (!this.credentials || room.id === this.getOpenRoomId()) return;
    if (room.id === this.lastClosedRoomId) return;
    if (this.getOpenSession()) this.closeRoom();
    const viewer = { role: "host" as const, votedTrackIds: [] };
    this.openSession({
      roomState: { room, viewer, guests: {}, tracks: {}, battle: null, blockedSongs: [] },
      advances: [],
      player: null,
    });
  }

  /** Stops the session and erases the saved room and the downloaded songs. */
  closeRoom(endReason: CloseReason | null = null): void {
    const { music, crashReporter } = this.options.services;
    this.lastClosedRoomId = this.getOpenRoomId() ?? this.lastClosedRoomId;
    this.getOpenSession()?.close();
    this.roomStorage.clearRoom();
    music.clearSongCache().catch((error) => crashReporter.reportError(error));
    this.store.setState({ status: "closed", endReason });
  }

  getOpenSession(): RoomSession | null {
    const { status, session } = this.store.getState();
    return status === "open" ? session : null;
  }

  private getOpenRoomId(): string | undefined {
    return this.getOpenSession()?.client.store.getState().roomState?.room.id;
  }

  private openSession(savedRoom: SavedRoom): void {
    if (!this.credentials) return;
    const session = new RoomSession({
      ...this.credentials,
      services: this.options.services,
      api: this.options.api,
      savedRoom,
      storage: this.roomStorage,
      defaultsStore: this.defaultsStore,
      onEnd: (reason) => this.closeRoom(reason),
    });
    this.store.setState({ status: "open", session, endReason: null });
    session.handleTick();
  }

  // Secure storage is excluded from backups, so a restored phone is a new device.
  private async loadDeviceId(): Promise<string> {
    const { secureStorage, crashReporter } = this.options.services;
    const storedDeviceId = await secureStorage.getItem(deviceIdKey).catch(() => null);
    if (storedDeviceId) return storedDeviceId;
    const deviceId = nanoid();
    await secureStorage
      .setItem(deviceIdKey, deviceId)
      .catch((error) => crashReporter.reportError(error));
    return deviceId;
  }
}
