import { getResponseData } from "@aux-populi/api";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { queryKeys } from "~/api/queryKeys";
import { useApi } from "~/providers/SessionProvider";

import { useAccount } from "./useAccount";
import { useMusicLinkStatus } from "./useMusicLinkStatus";

/** Sets `musicLinked` on the account. A failed update is repeated after the next account fetch. */
export function useRecordMusicLink(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { data: account, dataUpdatedAt, isEnabled } = useAccount();
  const isUnrecorded =
    useMusicLinkStatus() === "linked" && isEnabled && account?.musicLinked === false;
  const { mutate } = useMutation({
    mutationFn: () => getResponseData(api.PATCH("/account", { body: { musicLinked: true } })),
    onSuccess: (updatedAccount) => queryClient.setQueryData(queryKeys.account, updatedAccount),
  });
  useEffect(() => {
    if (isUnrecorded) mutate();
  }, [isUnrecorded, dataUpdatedAt, mutate]);
}
