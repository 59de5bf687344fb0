import { useServices } from "~/providers/ServicesProvider";
import { useRoomDefaults } from "~/room/roomHooks";

import { useSetMusicLinkStatus } from "./useSetMusicLinkStatus";

/**
 * Returns a function that forgets this device's library and the playlist chosen from it. The route
 * guard then leads a signed-in host to Link Music.
 */
export function useForgetLibrary(): () => Promise<void> {
  const { music } = useServices();
  const setFallbackPlaylist = useRoomDefaults((defaults) => defaults.setFallbackPlaylist);
  const setMusicLinkStatus = useSetMusicLinkStatus();
  return async () => {
    await music.unlinkLibrary();
    setFallbackPlaylist(null);
    setMusicLinkStatus("required");
  };
}
