import type { Acknowledgment, Command, CommittedEvent, RoomEvent, Snapshot } from "@aux-populi/api";

type Listener = (event: Event) => void;

const readyStates = { connecting: 0, open: 1, closed: 3 };

class ScriptedSocket {
  readyState = readyStates.connecting;
  private readonly listeners = new Map<string, Set<Listener>>();

  constructor(
    readonly url: string,
    readonly send: (data: string) => void,
  ) {}

  addEventListener(type: string, listener: Listener): void {
    this.listeners.set(type, (this.listeners.get(type) ?? new Set<Listener>()).add(listener));
  }

  removeEventListener(type: string, listener: Listener): void {
    this.listeners.get(type)?.delete(listener);
  }

  close(): void {
    this.readyState = readyStates.closed;
  }

  emitEvent(type: string, fields: object = {}): void {
    const event = Object.assign(new Event(type), fields);
    for (const listener of [...(this.listeners.get(type) ?? [])]) listener(event);
  }
}

/** The server side of a socket, driven by the test. It has no rules. */
export class ScriptedServer {
  readonly sockets: ScriptedSocket[] = [];
  /** Every command received, except heartbeats. */
  readonly commands: Command[] = [];
  heartbeatCount = 0;
  shouldAnswerHeartbeats = true;
  /** Called with each command except heartbeats. */
  onCommand?: (command: Command) => void;
  /** The class to pass as `RoomClientOptions.WebSocket`. */
  readonly WebSocket: unknown;
  private roomVersion = 0;

  constructor() {
    const { sockets } = this;
    const receive = (data: string): void => this.receiveCommand(JSON.parse(data) as Command);
    this.WebSocket = class extends ScriptedSocket {
      constructor(url: string) {
        super(url, receive);
        sockets.push(this);
      }
    };
  }

  /** True once the client has a socket for `acceptConnection`. It opens one after a 0 ms timer. */
  hasPendingConnection(): boolean {
    return this.sockets.at(-1)?.readyState === readyStates.connecting;
  }

  acceptConnection(snapshot: Snapshot): void {
    const socket = this.getSocket();
    socket.readyState = readyStates.open;
    socket.emitEvent("open");
    this.sendSnapshot(snapshot);
  }

  sendSnapshot(snapshot: Snapshot): void {
    this.sendEvent({ type: "state", roomVersion: ++this.roomVersion, payload: snapshot });
  }

  /** Sends `events` as one frame with the next `roomVersion`. */
  commitEvents(...events: CommittedEvent[]): void {
    this.sendEvent({ type: "batch", roomVersion: ++this.roomVersion, payload: { events } });
  }

  /** Acknowledges `command`, by default the last one received. */
  acknowledgeCommand(
    result: Omit<Acknowledgment, "commandId"> = {},
    command = this.commands.at(-1),
  ): void {
    if (!command) throw new Error("acknowledge command: no command was received");
    this.sendEvent({ type: "ack", payload: { commandId: command.commandId, ...result } });
  }

  sendEvent(event: RoomEvent): void {
    this.getSocket().emitEvent("message", { data: JSON.stringify(event) });
  }

  /** The default code is that of a lost network. */
  closeConnection(code = 1006): void {
    const socket = this.getSocket();
    socket.close();
    socket.emitEvent("close", { code });
  }

  private receiveCommand(command: Command): void {
    if (command.type !== "heartbeat") {
      this.commands.push(command);
      this.onCommand?.(command);
      return;
    }
    this.heartbeatCount += 1;
    if (this.shouldAnswerHeartbeats) {
      this.sendEvent({ type: "heartbeat", payload: { serverTime: new Date().toISOString() } });
    }
  }

  private getSocket(): ScriptedSocket {
    const socket = this.sockets.at(-1);
    if (!socket) throw new Error("get socket: the client has not opened one");
    return socket;
  }
}
