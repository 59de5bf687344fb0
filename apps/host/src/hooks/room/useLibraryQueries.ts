import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "~/api/queryKeys";
import { useServices } from "~/providers/ServicesProvider";
import type { Playlist } from "~/services/music/MusicService";

export function usePlaylists(): UseQueryResult<Playlist[]> {
  const { music } = useServices();
  return useQuery({
    queryKey: [...queryKeys.library, "playlists"],
    queryFn: () => music.getPlaylists(),
  });
}

/** False only once the library is known not to mark explicit songs. */
export function useHasExplicitMarks(): boolean {
  const { music } = useServices();
  const { data = true } = useQuery({
    queryKey: [...queryKeys.library, "explicitMarks"],
    queryFn: () => music.hasExplicitMarks(),
  });
  return data;
}
