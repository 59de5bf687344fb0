import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "~/api/queryKeys";
import { useServices } from "~/providers/ServicesProvider";
import type { LinkedServer } from "~/services/music/MusicService";

export function useLinkedServer(): LinkedServer | null {
  const { music } = useServices();
  const { data } = useQuery({
    queryKey: [...queryKeys.library, "linkedServer"],
    queryFn: () => music.getLinkedServer(),
  });
  return data ?? null;
}
