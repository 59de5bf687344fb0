import type { RoomEvent, Track } from "@aux-populi/api";
import {
  RoomClient,
  type RoomClientOptions,
  type RoomState,
  type RoomStoreState,
} from "@aux-populi/room-client";
import { WebSocket } from "ws";

/** A member of a room without a browser, on the same client as the apps. */
export class SocketMember {
  readonly client: RoomClient;

  constructor(options: RoomClientOptions) {
    this.client = new RoomClient({
      ...options,
      WebSocket,
      onEvent: (event) => this.handleEvent?.(event),
    });
  }

  protected handleEvent?(event: RoomEvent): void;

  getState(): RoomState {
    const { roomState } = this.client.store.getState();
    if (!roomState) throw new Error("get room state: no snapshot has arrived");
    return roomState;
  }

  /** Resolves with the first truthy value that `select` returns. */
  waitForValue<Value>(
    select: (state: RoomStoreState) => Value | null | undefined | false,
  ): Promise<Value> {
    return new Promise((resolve) => {
      const checkState = (): void => {
        const value = select(this.client.store.getState());
        if (!value) return;
        unsubscribe();
        resolve(value);
      };
      const unsubscribe = this.client.store.subscribe(checkState);
      checkState();
    });
  }

  async waitUntilOnline(): Promise<this> {
    await this.waitForValue(({ status }) => status === "online" || status === "closed");
    const { closeReason } = this.client.store.getState();
    if (closeReason) throw new Error(`connect: closeReason=${closeReason}`);
    return this;
  }

  /** Resolves with the queued, battling or playing track that has this title. */
  waitForTrack(title: string): Promise<Track> {
    return this.waitForValue(({ roomState }) =>
      Object.values(roomState?.tracks ?? {}).find(
        (track) =>
          track.title === title && ["queued", "battling", "playing"].includes(track.status),
      ),
    );
  }

  disconnect(): void {
    this.client.close();
  }
}
