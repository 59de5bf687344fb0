import type { RoomClient, RoomState, RoomStoreState } from "@aux-populi/room-client";
import { createContext, useContext } from "react";
import { useStore } from "zustand";

export const RoomClientContext = createContext<RoomClient | null>(null);

export function useRoomClient(): RoomClient {
  const client = useContext(RoomClientContext);
  if (!client) throw new Error("use room client: RoomClientContext has no provider");
  return client;
}

export function useRoomStore<Value>(selector: (store: RoomStoreState) => Value): Value {
  return useStore(useRoomClient().store, selector);
}

/** For components that mount after the first snapshot. */
export function useRoomState<Value>(
  selector: (state: RoomState, store: RoomStoreState) => Value,
): Value {
  return useRoomStore((store) => {
    if (!store.roomState) throw new Error("use room state: no snapshot has arrived");
    return selector(store.roomState, store);
  });
}

export function useIsOnline(): boolean {
  return useRoomStore(({ status }) => status === "online");
}
