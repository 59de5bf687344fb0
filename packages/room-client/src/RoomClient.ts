import {
  RequestError,
  type Acknowledgment,
  type Command,
  type CommittedEvent,
  type RoomEvent,
  type StateEvent,
  type VotePayload,
} from "@aux-populi/api";
import { nanoid } from "nanoid/non-secure";

import type { CloseReason } from "./closeReason";
import { PendingCommands } from "./PendingCommands";
import { RoomSocket } from "./RoomSocket";
import { applyEvent, createRoomState, type RoomState } from "./roomState";
import { createRoomStore, type RoomStore } from "./roomStore";

export type CommandType = Exclude<Command["type"], "heartbeat">;

/** The arguments that follow the type in `sendCommand`: the payload, if the command has one. */
export type CommandArguments<Type extends CommandType> =
  Extract<Command, { type: Type }> extends { payload: infer Payload } ? [payload: Payload] : [];

export interface RoomClientOptions {
  /** The server's HTTP origin. */
  serverUrl: string;
  code: string;
  token: string;
  /** Hosts only. */
  deviceId?: string;
  /** A persisted state to show until the first snapshot. */
  initialState?: RoomState;
  /** A WebSocket class to use instead of the global one. */
  WebSocket?: unknown;
  /** Called with each frame after the store has merged it. */
  onEvent?: (event: RoomEvent) => void;
}

/** Keeps `store` equal to the room on the server, and sends commands. It connects when created. */
export class RoomClient {
  readonly store: RoomStore;
  private readonly socket: RoomSocket;
  private readonly pendingCommands = new PendingCommands();
  private roomVersion = 0;

  constructor(private readonly options: RoomClientOptions) {
    this.store = createRoomStore(options.initialState ?? null);
    this.socket = new RoomSocket({
      url: buildSocketUrl(options),
      WebSocket: options.WebSocket,
      onEvent: (event) => this.handleEvent(event),
      onClose: (reason) => this.handleClose(reason),
    });
  }

  /**
   * Resolves once the store holds the command's effect, or rejects with a `RequestError`.
   * A command that a reconnect interrupts is sent again with the same `commandId`.
   */
  sendCommand<Type extends CommandType>(
    type: Type,
    ...[payload]: CommandArguments<Type>
  ): Promise<Acknowledgment> {
    const { status } = this.store.getState();
    if (status !== "online") {
      return Promise.reject(
        new RequestError("offline", `send command: type=${type} status=${status}`),
      );
    }
    const command = { type, commandId: nanoid(12), payload } as Command;
    const acknowledgment = this.pendingCommands.waitForAcknowledgment(command);
    this.socket.send(command);
    return acknowledgment;
  }

  /** Shows the vote at once through `pendingVotes`, and rolls it back if the promise rejects. */
  async castVote(vote: VotePayload): Promise<void> {
    const pendingVote = { ...vote };
    this.store.setState(({ pendingVotes }) => ({ pendingVotes: [...pendingVotes, pendingVote] }));
    try {
      await this.sendCommand("vote", vote);
    } finally {
      this.store.setState(({ pendingVotes }) => ({
        pendingVotes: pendingVotes.filter((otherVote) => otherVote !== pendingVote),
      }));
    }
  }

  /** Drives the heartbeat and reconnection where timers do not run. Safe to call at any rate. */
  checkConnection(): void {
    this.socket.checkConnection();
  }

  /** Verifies the connection now. Call it when the device wakes or regains the network. */
  probeConnection(): void {
    this.socket.probeConnection();
  }

  close(): void {
    this.socket.close();
    this.markClosed(this.store.getState().closeReason);
  }

  private handleEvent(event: RoomEvent): void {
    switch (event.type) {
      case "state":
        this.applySnapshot(event);
        break;
      case "batch":
        this.applyFrame(event.roomVersion, event.payload.events);
        break;
      case "ack":
        this.pendingCommands.settleCommand(event.payload);
        break;
      case "heartbeat":
        this.store.setState({ clockOffsetMs: getClockOffsetMs(event.payload.serverTime) });
        break;
      case "searchRequest":
      case "artworkRequest":
        break;
      default:
        if (event.roomVersion !== undefined) this.applyFrame(event.roomVersion, [event]);
    }
    this.options.onEvent?.(event);
  }

  private applySnapshot({ roomVersion, payload }: StateEvent): void {
    if (this.store.getState().status !== "online") {
      for (const command of this.pendingCommands.listCommands()) this.socket.send(command);
    }
    this.roomVersion = roomVersion;
    this.store.setState({
      status: "online",
      roomState: createRoomState(payload),
      clockOffsetMs: getClockOffsetMs(payload.serverTime),
    });
  }

  private applyFrame(roomVersion: number, events: CommittedEvent[]): void {
    let { roomState, battleResult } = this.store.getState();
    if (roomVersion <= this.roomVersion) return;
    if (!roomState || roomVersion > this.roomVersion + 1) {
      this.socket.reconnect();
      return;
    }
    for (const event of events) {
      roomState = applyEvent(roomState, event);
      if (event.type === "battleResult") battleResult = event.payload.battle ?? null;
    }
    this.roomVersion = roomVersion;
    this.store.setState({ roomState, battleResult });
  }

  private handleClose(reason: CloseReason | null): void {
    if (reason) this.markClosed(reason);
    else this.store.setState({ status: "reconnecting" });
  }

  private markClosed(closeReason: CloseReason | null): void {
    this.store.setState({ status: "closed", closeReason });
    this.pendingCommands.rejectAll(
      new RequestError("offline", `send command: connection closed: reason=${closeReason}`),
    );
  }
}

function buildSocketUrl({ serverUrl, code, token, deviceId }: RoomClientOptions): string {
  const query = new URLSearchParams({ room: code, token, ...(deviceId ? { deviceId } : {}) });
  return `${serverUrl.replace(/^http/, "ws")}/ws?${query.toString()}`;
}

function getClockOffsetMs(serverTime: string): number {
  return Date.parse(serverTime) - Date.now();
}
