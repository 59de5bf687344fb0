import { useCallback } from "react";

import { useSetMusicLinkStatus } from "./useSetMusicLinkStatus";

/** Returns the function to call once music can play. The route guard then leads to Home. */
export function useCompleteMusicLink(): () => void {
  const setMusicLinkStatus = useSetMusicLinkStatus();
  return useCallback(() => setMusicLinkStatus("linked"), [setMusicLinkStatus]);
}
