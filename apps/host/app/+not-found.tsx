import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { Wordmark } from "~/components/app/Wordmark";
import { Button, EmptyState, Screen } from "~/components/shared";
import { useEntryRoute } from "~/hooks/useEntryRoute";

export default function NotFoundScreen(): ReactElement {
  const router = useRouter();
  const entryRoute = useEntryRoute();
  return (
    <Screen
      hasTint
      header={<Wordmark />}
      footer={<Button title="Back to the start" onPress={() => router.dismissTo(entryRoute)} />}
    >
      <EmptyState emoji="🪩" title="Wrong door." message="That link doesn't lead anywhere." />
    </Screen>
  );
}
