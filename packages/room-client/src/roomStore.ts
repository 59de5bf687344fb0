import type { Battle, VotePayload } from "@aux-populi/api";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { CloseReason } from "./closeReason";
import type { RoomState } from "./roomState";

/** `online` begins with the snapshot, not with the socket's handshake. */
export type ConnectionStatus = "connecting" | "online" | "reconnecting" | "closed";

export interface RoomStoreState {
  status: ConnectionStatus;
  /** Null while open, and after the client itself closed the connection. */
  closeReason: CloseReason | null;
  /** Null until the first snapshot. It keeps its last value while offline. */
  roomState: RoomState | null;
  /** Unacknowledged votes, oldest first. */
  pendingVotes: VotePayload[];
  /** The last battle that was decided while this client was connected. */
  battleResult: Battle | null;
  /** The server's clock minus this device's clock. */
  clockOffsetMs: number;
}

export type RoomStore = StoreApi<RoomStoreState>;

export function createRoomStore(roomState: RoomState | null): RoomStore {
  return createStore<RoomStoreState>(() => ({
    status: "connecting",
    closeReason: null,
    roomState,
    pendingVotes: [],
    battleResult: null,
    clockOffsetMs: 0,
  }));
}
