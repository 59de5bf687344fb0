import { useServices } from "~/providers/ServicesProvider";
import { useRoomDefaults } from "~/room/roomHooks";

import { useRetryableMutation, type RetryableMutation } from "./useRetryableMutation";
import { useSetMusicLinkStatus } from "./useSetMusicLinkStatus";

/** Returns a function that forgets this device's library and the playlist chosen from it. */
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

/** The route guard then leads to Link Music. */
export function useUnlinkMusic(): RetryableMutation {
  return useRetryableMutation(useForgetLibrary());
}
