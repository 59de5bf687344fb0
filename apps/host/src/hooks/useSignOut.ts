import { useServices } from "~/providers/ServicesProvider";
import { useSession } from "~/providers/SessionProvider";

import { useRetryableMutation, type RetryableMutation } from "./useRetryableMutation";
import { useSetMusicLinkStatus } from "./useSetMusicLinkStatus";

/** Also forgets the library login, so that the next host on this device cannot use it. */
export function useSignOut(): RetryableMutation {
  const { music } = useServices();
  const endSession = useSession((state) => state.endSession);
  const setMusicLinkStatus = useSetMusicLinkStatus();
  return useRetryableMutation(async () => {
    await music.unlinkLibrary();
    await endSession("signedOut");
    setMusicLinkStatus("required");
  });
}
