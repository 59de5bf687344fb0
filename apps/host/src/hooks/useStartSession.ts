import { getResponseData, type Session } from "@aux-populi/api";
import { useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "~/api/queryKeys";
import { useSession } from "~/providers/SessionProvider";
import { useRoomDefaults } from "~/room/roomHooks";

import { useForgetLibrary } from "./useForgetLibrary";

/** Returns a function that signs in with the result of an API call. The route guard navigates. */
export function useStartSession(): (call: Promise<{ data?: Session }>) => Promise<void> {
  const queryClient = useQueryClient();
  const startSession = useSession((state) => state.startSession);
  const { hostAccountId, setHostAccountId, resetDefaults } = useRoomDefaults((state) => state);
  const forgetLibrary = useForgetLibrary();
  return async (call) => {
    const { token, account } = await getResponseData(call);
    // An expired session leaves its library linked, which only the same host may go on using.
    if (hostAccountId !== null && hostAccountId !== account.id) {
      await forgetLibrary();
      resetDefaults();
    }
    setHostAccountId(account.id);
    await queryClient.resetQueries({ queryKey: queryKeys.account });
    queryClient.setQueryData(queryKeys.account, account);
    await startSession(token);
  };
}
