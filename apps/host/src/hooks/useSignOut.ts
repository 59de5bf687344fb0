import { useSession } from "~/providers/SessionProvider";

import { useForgetLibrary } from "./useForgetLibrary";
import { useRetryableMutation, type RetryableMutation } from "./useRetryableMutation";

/** Also forgets the library login, so that the next host on this device cannot use it. */
export function useSignOut(): RetryableMutation {
  const endSession = useSession((state) => state.endSession);
  const forgetLibrary = useForgetLibrary();
  return useRetryableMutation(async () => {
    await endSession("signedOut");
    await forgetLibrary();
  });
}
