import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { queryKeys } from "~/api/queryKeys";
import { useServices } from "~/providers/ServicesProvider";
import { checkMusicAccess, type MusicAccess } from "~/services/music/checkMusicAccess";
import type { LinkedServer } from "~/services/music/MusicService";

import { useSetMusicLinkStatus } from "./useSetMusicLinkStatus";

export interface MusicAccessQuery {
  /** Undefined during the first check. */
  access: MusicAccess | undefined;
  linkedServer: LinkedServer | null;
  isChecking: boolean;
  recheckAccess: () => Promise<unknown>;
}

/** Also checks on the return from the system settings, and completes the link once it is ready. */
export function useMusicAccess(): MusicAccessQuery {
  const { music } = useServices();
  const setMusicLinkStatus = useSetMusicLinkStatus();
  const { data, isFetching, refetch } = useQuery({
    queryKey: queryKeys.musicAccess,
    queryFn: async () => ({
      access: await checkMusicAccess(music),
      linkedServer: await music.getLinkedServer().catch(() => null),
    }),
    gcTime: 0,
  });

  const access = data?.access;
  useEffect(() => {
    if (access === "ready") setMusicLinkStatus("linked");
  }, [access, setMusicLinkStatus]);

  return {
    access,
    linkedServer: data?.linkedServer ?? null,
    isChecking: isFetching,
    recheckAccess: refetch,
  };
}
