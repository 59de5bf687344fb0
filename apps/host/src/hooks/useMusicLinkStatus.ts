import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "~/api/queryKeys";
import { useServices } from "~/providers/ServicesProvider";
import { checkMusicAccess } from "~/services/music/checkMusicAccess";
import type { MusicService } from "~/services/music/MusicService";

export type MusicLinkStatus = "linked" | "required";

// An unreachable library counts as linked, because a running room must reopen offline.
async function checkMusicLink(music: MusicService): Promise<MusicLinkStatus> {
  const access = await checkMusicAccess(music);
  return access === "ready" || access === "unreachable" ? "linked" : "required";
}

/** Checks once per launch, so that a library fault never takes a host out of a running room. */
export function useMusicLinkStatus(): MusicLinkStatus | undefined {
  const { music } = useServices();
  const { data } = useQuery({
    queryKey: queryKeys.musicLink,
    queryFn: () => checkMusicLink(music),
    staleTime: Infinity,
  });
  return data;
}
