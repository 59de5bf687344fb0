import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { queryKeys } from "~/api/queryKeys";

import type { MusicLinkStatus } from "./useMusicLinkStatus";

/** Returns a function that moves the route guard and drops the previous library's data. */
export function useSetMusicLinkStatus(): (status: MusicLinkStatus) => void {
  const queryClient = useQueryClient();
  return useCallback(
    (status) => {
      queryClient.removeQueries({ queryKey: queryKeys.library });
      queryClient.setQueryData(queryKeys.musicLink, status);
    },
    [queryClient],
  );
}
