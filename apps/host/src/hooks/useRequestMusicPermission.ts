import { useServices } from "~/providers/ServicesProvider";
import { MusicError } from "~/services/music/MusicError";

import { useRetryableMutation, type RetryableMutation } from "./useRetryableMutation";

/** Shows the permission prompt. `recheckAccess` then reports a refusal or a network failure. */
export function useRequestMusicPermission(
  recheckAccess: () => Promise<unknown>,
): RetryableMutation {
  const { music } = useServices();
  return useRetryableMutation(async () => {
    try {
      await music.linkLibrary();
    } catch (error) {
      if (!(error instanceof MusicError)) throw error;
    }
    await recheckAccess();
  });
}
