import type { Command, RoomEvent } from "@aux-populi/api";
import ReconnectingWebSocket from "partysocket/ws";

import { getCloseReason, type CloseReason } from "./closeReason";

export const heartbeatIntervalMs = 10_000;
export const heartbeatTimeoutMs = 4_000;
const checkIntervalMs = 1_000;
const connectTimeoutMs = 8_000;
const maxBackoffMs = 5_000;
/** Exceeded only when the backoff timer does not run, as in an Android app in the background. */
export const stalledAttemptMs = connectTimeoutMs + maxBackoffMs + 2_000;

export interface RoomSocketOptions {
  url: string;
  WebSocket?: unknown;
  onEvent: (event: RoomEvent) => void;
  /** Called with null when the socket will reconnect. */
  onClose: (reason: CloseReason | null) => void;
}

/** A WebSocket that reconnects with backoff and detects a dead connection by heartbeat. */
export class RoomSocket {
  private socket: ReconnectingWebSocket;
  private readonly checkTimer = setInterval(() => this.checkConnection(), checkIntervalMs);
  private isClosed = false;
  private attemptStartedAt = Date.now();
  private heartbeatSentAt = Date.now();
  private isAwaitingResponse = false;

  constructor(private readonly options: RoomSocketOptions) {
    this.socket = this.openSocket();
  }

  send(command: Command): void {
    this.socket.send(JSON.stringify(command));
  }

  /** Sends a due heartbeat, or replaces a dead socket. Safe to call at any rate. */
  checkConnection(): void {
    const now = Date.now();
    if (!this.isOpen()) {
      if (now - this.attemptStartedAt >= stalledAttemptMs) this.reconnect();
    } else if (this.isAwaitingResponse) {
      if (now - this.heartbeatSentAt >= heartbeatTimeoutMs) this.reconnect();
    } else if (now - this.heartbeatSentAt >= heartbeatIntervalMs) {
      this.sendHeartbeat();
    }
  }

  /** Verifies the connection now, without waiting for the heartbeat interval or the backoff. */
  probeConnection(): void {
    if (!this.isOpen()) this.reconnect();
    else if (!this.isAwaitingResponse) this.sendHeartbeat();
  }

  /** Opens a new socket at once. A socket that is in its backoff delay ignores `reconnect()`. */
  reconnect(): void {
    if (this.isClosed) return;
    this.discardSocket();
    this.socket = this.openSocket();
    this.options.onClose(null);
  }

  close(): void {
    this.isClosed = true;
    clearInterval(this.checkTimer);
    this.discardSocket();
  }

  private isOpen(): boolean {
    return this.socket.readyState === ReconnectingWebSocket.OPEN;
  }

  private sendHeartbeat(): void {
    this.heartbeatSentAt = Date.now();
    this.isAwaitingResponse = true;
    this.send({ type: "heartbeat", commandId: "heartbeat" });
  }

  private openSocket(): ReconnectingWebSocket {
    this.attemptStartedAt = Date.now();
    const socket = new ReconnectingWebSocket(this.options.url, [], {
      WebSocket: this.options.WebSocket,
      connectionTimeout: connectTimeoutMs,
      // The jitter spreads out the retries of a whole room after a server restart.
      minReconnectionDelay: 500 + Math.random() * 1_000,
      maxReconnectionDelay: maxBackoffMs,
      maxEnqueuedMessages: 0,
      shouldReconnectOnClose: (event) => getCloseReason(event.code) === null,
    });
    socket.onopen = () => {
      this.heartbeatSentAt = Date.now();
      this.isAwaitingResponse = false;
    };
    socket.onmessage = (message: { data: string }) => {
      this.isAwaitingResponse = false;
      this.options.onEvent(JSON.parse(message.data) as RoomEvent);
    };
    socket.onclose = (event) => {
      this.attemptStartedAt = Date.now();
      const reason = getCloseReason(event.code);
      if (reason) this.close();
      this.options.onClose(reason);
    };
    return socket;
  }

  private discardSocket(): void {
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
  }
}
