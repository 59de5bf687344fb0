import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "~/api/queryKeys";
import { useServices } from "~/providers/ServicesProvider";
import type { PassOffer } from "~/services/Billing";

/** Returns the store's offer, or null if this build has no store. */
export function usePassOffer(): UseQueryResult<PassOffer | null> {
  const { billing } = useServices();
  return useQuery({ queryKey: queryKeys.passOffer, queryFn: () => billing.getOffer(), gcTime: 0 });
}
