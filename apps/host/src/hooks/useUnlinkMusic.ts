import { useServices } from "~/providers/ServicesProvider";

import { useRetryableMutation, type RetryableMutation } from "./useRetryableMutation";
import { useSetMusicLinkStatus } from "./useSetMusicLinkStatus";

/** Forgets this device's library. The route guard then leads to Link Music. */
export function useUnlinkMusic(): RetryableMutation {
  const { music } = useServices();
  const setMusicLinkStatus = useSetMusicLinkStatus();
  return useRetryableMutation(async () => {
    await music.unlinkLibrary();
    setMusicLinkStatus("required");
  });
}
