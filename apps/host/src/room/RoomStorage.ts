import type { RoomState } from "@aux-populi/room-client";
import { shallow } from "zustand/vanilla/shallow";

import type { Advance } from "~/playback/localOrder";
import type { SavedPlayer } from "~/playback/PlaybackController";
import type { CrashReporter } from "~/services/CrashReporter";

const saveIntervalMs = 5_000;

// Change the version when the saved shape changes: the room then reopens from the server.
const roomKey = "openRoom.v1";
const playerKey = "openRoomPlayer.v1";

/** The subset of AsyncStorage that the room needs. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Everything needed to reopen a room with no network. */
export interface SavedRoom {
  roomState: RoomState;
  advances: Advance[];
  player: SavedPlayer | null;
}

/** Persists the open room. A storage failure is reported and never interrupts playback. */
export class RoomStorage {
  private lastSaved: (SavedRoom & { savedAt: number }) | null = null;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly crashReporter: CrashReporter,
  ) {}

  async loadRoom(): Promise<SavedRoom | null> {
    const [room, player] = await Promise.all([
      this.readValue<Omit<SavedRoom, "player">>(roomKey),
      this.readValue<SavedPlayer>(playerKey),
    ]);
    return room && { ...room, player };
  }

  /** Writes at once after an advance, a change of track or a pause, and otherwise every 5 s. */
  saveRoom({ roomState, advances, player }: SavedRoom): void {
    const last = this.lastSaved;
    const isDue =
      last?.advances !== advances ||
      last.player?.trackId !== player?.trackId ||
      last.player?.isPaused !== player?.isPaused ||
      Date.now() - last.savedAt >= saveIntervalMs;
    if (!isDue) return;
    this.lastSaved = { roomState, advances, player, savedAt: Date.now() };
    // One value: dropping an acknowledged advance is safe only with the state that includes it.
    if (last?.roomState !== roomState || last.advances !== advances) {
      this.writeValue(roomKey, { roomState, advances });
    }
    if (!shallow(last?.player, player)) this.writeValue(playerKey, player);
  }

  clearRoom(): void {
    this.lastSaved = null;
    for (const key of [roomKey, playerKey]) {
      this.storage.removeItem(key).catch((error) => this.crashReporter.reportError(error));
    }
  }

  private async readValue<Value>(key: string): Promise<Value | null> {
    try {
      return JSON.parse((await this.storage.getItem(key)) ?? "null") as Value | null;
    } catch (error) {
      this.crashReporter.reportError(error);
      return null;
    }
  }

  private writeValue(key: string, value: unknown): void {
    this.storage
      .setItem(key, JSON.stringify(value))
      .catch((error) => this.crashReporter.reportError(error));
  }
}
