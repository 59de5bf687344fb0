import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { Wordmark } from "~/components/app/Wordmark";
import { RoomOverview } from "~/components/home/RoomOverview";
import { StartRoomButton } from "~/components/home/StartRoomButton";
import { PassStatusRow } from "~/components/pass/PassStatusRow";
import { IconButton, Screen } from "~/components/shared";

export default function HomeScreen(): ReactElement {
  const router = useRouter();
  const accountButton = (
    <IconButton
      icon="person-circle-outline"
      accessibilityLabel="Account"
      onPress={() => router.navigate("/account")}
    />
  );

  return (
    <Screen
      header={<Wordmark trailing={accountButton} />}
      footer={<StartRoomButton />}
      contentClassName="gap-3.5"
    >
      <RoomOverview />
      <PassStatusRow />
    </Screen>
  );
}
