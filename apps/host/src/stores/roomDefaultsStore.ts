import type { Room, RoomSettings, ThemeName } from "@aux-populi/api";
import { createJSONStorage, persist, type StateStorage } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { Playlist } from "~/services/music/MusicService";

export type FallbackPlaylist = Pick<Playlist, "playlistId" | "name">;

/** What carries over from a host's last room to their next one. */
export interface RoomDefaults {
  theme: ThemeName;
  /** `isLocked` and `areRequestsPaused` are always false. */
  settings: RoomSettings;
  /** Null selects random songs. */
  fallbackPlaylist: FallbackPlaylist | null;
}

export interface RoomDefaultsState extends RoomDefaults {
  setFallbackPlaylist: (fallbackPlaylist: FallbackPlaylist | null) => void;
  rememberRoom: (room: Pick<Room, "theme" | "settings">) => void;
}

export type RoomDefaultsStore = StoreApi<RoomDefaultsState>;

const initialDefaults: RoomDefaults = {
  theme: "sunset",
  settings: {
    isFallbackEnabled: false,
    isExplicitBlocked: false,
    maxDurationMs: 0,
    repeatCooldownMs: 0,
    isLocked: false,
    areRequestsPaused: false,
  },
  fallbackPlaylist: null,
};

export function createRoomDefaultsStore(storage: StateStorage): RoomDefaultsStore {
  return createStore<RoomDefaultsState>()(
    persist(
      (set, get) => ({
        ...initialDefaults,
        setFallbackPlaylist: (fallbackPlaylist) => set({ fallbackPlaylist }),
        rememberRoom({ theme, settings: roomSettings }) {
          const settings = { ...roomSettings, isLocked: false, areRequestsPaused: false };
          if (theme !== get().theme || !shallow(settings, get().settings)) set({ theme, settings });
        },
      }),
      { name: "roomDefaults", storage: createJSONStorage(() => storage) },
    ),
  );
}
