import { createApiClient } from "@aux-populi/api";

import type { PlaybackController } from "~/playback/PlaybackController";
import type { PlaybackState } from "~/playback/playbackStore";
import type { RoomSession } from "~/room/RoomSession";
import { RoomSessionManager } from "~/room/RoomSessionManager";

import { FakeMusicService } from "../../music/FakeMusicService";
import { MemorySecureStorage } from "../MemorySecureStorage";

export interface TestPhoneOptions {
  apiUrl: string;
  token: string;
  WebSocket: unknown;
  fetch: typeof fetch;
}

/** The room session with no screens, on the fake music service and storage in memory. */
export class TestPhone {
  readonly music = new FakeMusicService();
  readonly storage = new MemorySecureStorage();
  readonly secureStorage = new MemorySecureStorage();
  readonly reportedErrors: unknown[] = [];
  manager: RoomSessionManager;

  constructor(private readonly options: TestPhoneOptions) {
    this.manager = this.createManager();
  }

  get session(): RoomSession {
    const { session } = this.manager.store.getState();
    if (!session) throw new Error("get session: no room has been opened");
    return session;
  }

  get playback(): PlaybackController {
    return this.session.playback;
  }

  getPlaybackState(): PlaybackState {
    return this.playback.store.getState();
  }

  isOnline(): boolean {
    return this.session.client.store.getState().status === "online";
  }

  /** Launches the app. A second call is a restart, which only the storage survives. */
  async launchApp(): Promise<void> {
    this.manager.stop();
    this.manager = this.createManager();
    await this.manager.start(this.options.token);
  }

  private createManager(): RoomSessionManager {
    const { apiUrl, token, WebSocket, fetch } = this.options;
    return new RoomSessionManager({
      services: {
        apiUrl,
        WebSocket: WebSocket as typeof globalThis.WebSocket,
        music: this.music,
        secureStorage: this.secureStorage,
        crashReporter: { reportError: (error) => void this.reportedErrors.push(error) },
      },
      api: createApiClient({ baseUrl: apiUrl, fetch, getToken: () => token }),
      storage: this.storage,
    });
  }
}
