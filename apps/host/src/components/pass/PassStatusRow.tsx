import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { CardRow } from "~/components/shared";
import { useAccount } from "~/hooks/useAccount";

import { formatPassExpiry } from "./passTerms";

export function PassStatusRow(): ReactElement {
  const router = useRouter();
  const { data: account, isError, isFetching, refetch } = useAccount();

  if (!account) {
    return isError && !isFetching ? (
      <CardRow
        emoji="🎟️"
        title="Party Pass"
        subtitle="Couldn't check your pass"
        actionTitle="Retry"
        onPress={() => void refetch()}
      />
    ) : (
      <CardRow emoji="🎟️" title="Party Pass" subtitle="Checking…" />
    );
  }
  return (
    <CardRow
      emoji="🎟️"
      title="Party Pass"
      subtitle={
        account.passActive
          ? formatPassExpiry(account.passExpiresAt)
          : `Free rooms fit ${account.roomCap} guests`
      }
      actionTitle={account.passActive ? undefined : "Upgrade"}
      onPress={() => router.navigate("/party-pass")}
    />
  );
}
