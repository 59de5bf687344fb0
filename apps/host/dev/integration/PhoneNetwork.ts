import { WebSocket } from "ws";

/** The connection between one phone and the server, which a test can break. */
export class PhoneNetwork {
  /** The class to hand to the phone. */
  readonly WebSocket: unknown;
  private state: "connected" | "sendOnly" | "disconnected" = "connected";
  private readonly sockets = new Set<WebSocket>();

  constructor() {
    const { sockets } = this;
    const getState = (): string => this.state;
    this.WebSocket = class extends WebSocket {
      constructor(url: string) {
        super(url);
        sockets.add(this);
        this.on("close", () => sockets.delete(this));
        // ws throws an error event that has no listener, as when a handshake is aborted.
        this.on("error", () => undefined);
        if (getState() === "disconnected") queueMicrotask(() => this.terminate());
      }

      override emit(type: string | symbol, ...values: unknown[]): boolean {
        return (type !== "message" || getState() === "connected") && super.emit(type, ...values);
      }
    };
  }

  /** Lets commands reach the server and discards what it sends back. */
  dropResponses(): void {
    this.state = "sendOnly";
  }

  disconnect(): void {
    this.state = "disconnected";
    for (const socket of this.sockets) socket.terminate();
  }

  reconnect(): void {
    this.state = "connected";
  }
}
