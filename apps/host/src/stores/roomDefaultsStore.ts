import type { Room, RoomSettings, ThemeName } from "@aux-populi/api";
import { defaultThemeName } from "@aux-populi/theme";
import { createJSONStorage, persist, type StateStorage } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { Playlist } from "~/services/music/MusicService";

export type FallbackPlaylist = Pick<Playlist, "playlistId" | "name">;

/** What carries over from a host's last room to their next one. */
interface RoomDefaults {
  /** The account that last signed in on this phone, which owns the other fields. */
  hostAccountId: string | null;
  theme: ThemeName;
  /** `isLocked` and `areRequestsPaused` are always false. */
  settings: RoomSettings;
  /** Null selects random songs. */
  fallbackPlaylist: FallbackPlaylist | null;
}

export interface RoomDefaultsState extends RoomDefaults {
  setHostAccountId: (hostAccountId: string) => void;
  setFallbackPlaylist: (fallbackPlaylist: FallbackPlaylist | null) => void;
  rememberRoom: (room: Pick<Room, "theme" | "settings">) => void;
  resetDefaults: () => void;
}

export type RoomDefaultsStore = StoreApi<RoomDefaultsState>;

const initialDefaults: RoomDefaults = {
  hostAccountId: null,
  theme: defaultThemeName,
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
        setHostAccountId: (hostAccountId) => set({ hostAccountId }),
        setFallbackPlaylist: (fallbackPlaylist) => set({ fallbackPlaylist }),
        rememberRoom({ theme, settings: roomSettings }) {
          const settings = { ...roomSettings, isLocked: false, areRequestsPaused: false };
          if (theme !== get().theme || !shallow(settings, get().settings)) set({ theme, settings });
        },
        resetDefaults: () => set(initialDefaults),
      }),
      { name: "roomDefaults", storage: createJSONStorage(() => storage) },
    ),
  );
}
