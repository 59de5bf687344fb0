import type { RoomState } from "@aux-populi/room-client";

import type { Advance } from "~/playback/localOrder";
import type { TrackPosition } from "~/playback/PlaybackController";
import type { CrashReporter } from "~/services/CrashReporter";

export const saveIntervalMs = 5_000;

// Change the version when the saved shape changes: the room then reopens from the server.
const roomKey = "openRoom.v1";
const positionKey = "openRoomPosition.v1";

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
  position: TrackPosition | null;
}

/** Persists the open room. A storage failure is reported and never interrupts playback. */
export class RoomStorage {
  private lastSaved: (SavedRoom & { isPlaying: boolean; savedAt: number }) | null = null;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly crashReporter: CrashReporter,
  ) {}

  async loadRoom(): Promise<SavedRoom | null> {
    const [room, position] = await Promise.all([
      this.readValue<Omit<SavedRoom, "position">>(roomKey),
      this.readValue<TrackPosition>(positionKey),
    ]);
    return room && { ...room, position };
  }

  /** Writes at once after an advance, a change of track or a pause, and otherwise every 5 s. */
  saveRoom({ roomState, advances, position }: SavedRoom, isPlaying: boolean): void {
    const last = this.lastSaved;
    const isDue =
      !last ||
      last.advances.length !== advances.length ||
      last.position?.trackId !== position?.trackId ||
      last.isPlaying !== isPlaying ||
      Date.now() - last.savedAt >= saveIntervalMs;
    if (!isDue) return;
    this.lastSaved = { roomState, advances, position, isPlaying, savedAt: Date.now() };
    // One value, because an acknowledged advance may go only with the state that includes it.
    if (last?.roomState !== roomState || last.advances.length !== advances.length) {
      this.writeValue(roomKey, { roomState, advances });
    }
    if (
      position?.positionMs !== last?.position?.positionMs ||
      position?.trackId !== last?.position?.trackId
    ) {
      this.writeValue(positionKey, position);
    }
  }

  clearRoom(): void {
    this.lastSaved = null;
    for (const key of [roomKey, positionKey]) {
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
