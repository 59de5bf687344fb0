import type { Room } from "@aux-populi/api";
import type { RoomClient, RoomState, RoomStoreState } from "@aux-populi/room-client";
import { createContext, use, useMemo } from "react";
import { createStore, useStore } from "zustand";

import {
  createPlaybackStore,
  createPositionStore,
  type PlaybackState,
  type PositionState,
} from "~/playback/playbackStore";
import type { RoomDefaultsState } from "~/stores/roomDefaultsStore";

import type { RoomSession } from "./RoomSession";
import type { RoomSessionManager, RoomSessionState } from "./RoomSessionManager";

export const RoomSessionContext = createContext<RoomSessionManager | null>(null);

// What the hooks read before the first room opens.
const emptyRoomStore = createStore<Pick<RoomStoreState, "roomState">>(() => ({ roomState: null }));
const emptyPlaybackStore = createPlaybackStore();
const emptyPositionStore = createPositionStore();

export interface RoomSessionActions {
  /** Takes the response of `createRoom` or `getOpenRoom`. Safe to repeat. */
  openRoom: (room: Room) => void;
  /** Stops the music and forgets the room on this phone. It does not end the room. */
  closeRoom: () => void;
}

export interface RoomActions {
  /** Also the action of Retry. */
  play: () => void;
  pause: () => void;
  /** Takes the track that the screen shows, so that a late tap skips nothing else. */
  skip: (trackId: string) => void;
  /** The action of "Play here". Rejects with a `RequestError`. */
  claimPlayback: () => Promise<void>;
  sendCommand: RoomClient["sendCommand"];
}

function useManager(): RoomSessionManager {
  const manager = use(RoomSessionContext);
  if (!manager) throw new Error("useManager: no RoomSessionProvider above this component");
  return manager;
}

export function useRoomSession<Selection>(
  selector: (state: RoomSessionState) => Selection,
): Selection {
  return useStore(useManager().store, selector);
}

export function useRoomSessionActions(): RoomSessionActions {
  const manager = useManager();
  return useMemo(
    () => ({ openRoom: (room) => manager.openRoom(room), closeRoom: () => manager.closeRoom() }),
    [manager],
  );
}

/** Selects from the open room, or returns null if there is none. For screens outside the room. */
export function useOpenRoomState<Selection>(
  selector: (state: RoomState) => Selection,
): Selection | null {
  const session = useRoomSession((state) => (state.status === "open" ? state.session : null));
  return useStore(
    session?.client.store ?? emptyRoomStore,
    ({ roomState }) => roomState && selector(roomState),
  );
}

export function useRoomDefaults<Selection>(
  selector: (state: RoomDefaultsState) => Selection,
): Selection {
  return useStore(useManager().defaultsStore, selector);
}

export function usePlayback<Selection>(selector: (state: PlaybackState) => Selection): Selection {
  const session = useRoomSession((state) => state.session);
  return useStore(session?.playback.store ?? emptyPlaybackStore, selector);
}

export function usePlaybackPosition<Selection>(
  selector: (state: PositionState) => Selection,
): Selection {
  const session = useRoomSession((state) => state.session);
  return useStore(session?.playback.positionStore ?? emptyPositionStore, selector);
}

// The hooks below are for the room's screens, which are reachable only once a room has opened.

function useRequiredSession(): RoomSession {
  const session = useRoomSession((state) => state.session);
  if (!session) throw new Error("useRequiredSession: no room has been opened");
  return session;
}

/** Selects the connection status, the last battle result or the clock offset. */
export function useRoomStore<Selection>(selector: (state: RoomStoreState) => Selection): Selection {
  return useStore(useRequiredSession().client.store, selector);
}

/** Selects from the room. Until the first snapshot it has no guests and no tracks. */
export function useRoomState<Selection>(selector: (state: RoomState) => Selection): Selection {
  return useRoomStore(({ roomState }) => {
    if (!roomState) throw new Error("useRoomState: the session has no initial state");
    return selector(roomState);
  });
}

export function useRoomActions(): RoomActions {
  const { client, playback } = useRequiredSession();
  return useMemo(
    () => ({
      play: () => playback.play(),
      pause: () => playback.pause(),
      skip: (trackId) => playback.skip(trackId),
      claimPlayback: () => playback.claimPlayback(),
      sendCommand: client.sendCommand.bind(client),
    }),
    [client, playback],
  );
}
