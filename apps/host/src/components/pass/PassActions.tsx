import type { ReactElement } from "react";
import { View } from "react-native";

import { Banner, Button, Skeleton, Text } from "~/components/shared";
import { useAccount } from "~/hooks/useAccount";
import { getPurchaseFailureMessage, useBuyPass } from "~/hooks/useBuyPass";
import { usePassOffer } from "~/hooks/usePassOffer";
import { useRestorePass } from "~/hooks/useRestorePass";
import { PurchaseCancelledError } from "~/services/Billing";

import { formatPassExpiry } from "./passTerms";

export function PassActions({ onDone }: { onDone: () => void }): ReactElement {
  const { data: account, isPending: isAccountPending } = useAccount();
  const offer = usePassOffer();
  const purchase = useBuyPass();
  const restoration = useRestorePass(onDone);
  const buyPass = (): void => purchase.mutate(undefined, { onSuccess: onDone });

  if (account?.passActive) {
    return (
      <>
        <Button title="Done" onPress={onDone} />
        <Footnote text={`${formatPassExpiry(account.passExpiresAt)}.`} />
      </>
    );
  }
  if (offer.isPending || isAccountPending) return <ActionsSkeleton />;

  return (
    <>
      {offer.isError && (
        <Banner
          icon="cloud-offline-outline"
          message="Couldn't load the price from the store."
          action={{ title: "Retry", onPress: () => void offer.refetch() }}
        />
      )}
      {offer.data === null && (
        <Banner
          variant="info"
          icon="information-circle-outline"
          message="This app has no store. Ask whoever runs your server for a pass, then tap Restore."
        />
      )}
      {purchase.error && <PurchaseFailure error={purchase.error} onRetry={buyPass} />}
      {offer.data && (
        <Button
          title={purchase.isPending ? "Waiting for the store…" : `Buy · ${offer.data.price} a year`}
          isBusy={purchase.isPending}
          isDisabled={restoration.isPending}
          onPress={buyPass}
        />
      )}
      <View>
        <Button
          title="Restore"
          variant={offer.data ? "text" : "outlined"}
          isBusy={restoration.isPending}
          isDisabled={purchase.isPending}
          onPress={() => restoration.mutate()}
        />
        {offer.data && <Footnote text="Renews every year until you cancel." />}
      </View>
    </>
  );
}

function PurchaseFailure({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const message = getPurchaseFailureMessage(error);
  return error instanceof PurchaseCancelledError ? (
    <Banner variant="info" icon="information-circle-outline" message={message} />
  ) : (
    <Banner
      icon="alert-circle-outline"
      message={message}
      action={{ title: "Retry", onPress: onRetry }}
    />
  );
}

function Footnote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" tone="muted" className="text-center">
      {text}
    </Text>
  );
}

function ActionsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="h-button rounded-full bg-text/10" />
      <View className="mb-4 mt-6 h-4 w-20 self-center rounded-full bg-text/10" />
      <View className="mb-1 h-3 w-52 self-center rounded-full bg-text/10" />
    </Skeleton>
  );
}
