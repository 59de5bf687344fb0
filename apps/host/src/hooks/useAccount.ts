import { getResponseData, type HostAccount } from "@aux-populi/api";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "~/api/queryKeys";
import { syncReceipt } from "~/api/receipts";
import { useServices } from "~/providers/ServicesProvider";
import { useApi, useIsSignedIn } from "~/providers/SessionProvider";

export function useAccount(): UseQueryResult<HostAccount> {
  const api = useApi();
  const { billing } = useServices();
  return useQuery({
    queryKey: queryKeys.account,
    queryFn: async () => (await syncReceipt(api, billing)) ?? getResponseData(api.GET("/account")),
    enabled: useIsSignedIn(),
  });
}
