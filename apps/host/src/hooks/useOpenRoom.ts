import { getResponseData, type ApiClient, type Room } from "@aux-populi/api";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "~/api/queryKeys";
import { useApi, useIsSignedIn } from "~/providers/SessionProvider";

export async function fetchOpenRoom(api: ApiClient): Promise<Room | null> {
  const { room } = await getResponseData(api.GET("/account/room"));
  return room ?? null;
}

/** Returns the host's open room as the server last reported it, or null if there is none. */
export function useOpenRoom(): UseQueryResult<Room | null> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.openRoom,
    queryFn: () => fetchOpenRoom(api),
    enabled: useIsSignedIn(),
  });
}
