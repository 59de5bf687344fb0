import { getResponseData, type Session } from "@aux-populi/api";
import { useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "~/api/queryKeys";
import { useSession } from "~/providers/SessionProvider";

/** Returns a function that signs in with the result of an API call. The route guard navigates. */
export function useStartSession(): (call: Promise<{ data?: Session }>) => Promise<void> {
  const queryClient = useQueryClient();
  const startSession = useSession((state) => state.startSession);
  return async (call) => {
    const { token, account } = await getResponseData(call);
    await queryClient.resetQueries({ queryKey: queryKeys.account });
    queryClient.setQueryData(queryKeys.account, account);
    await startSession(token);
  };
}
