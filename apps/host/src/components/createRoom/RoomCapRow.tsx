import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { PassStatusRow } from "~/components/pass/PassStatusRow";
import { CardRow } from "~/components/shared";
import { useAccount } from "~/hooks/useAccount";

export function RoomCapRow(): ReactElement {
  const router = useRouter();
  const { data: account } = useAccount();
  const upgradeProps = {
    subtitle: "Fixed once the room opens",
    actionTitle: "Upgrade",
    onPress: () => router.navigate("/party-pass"),
  };

  return (
    <View className="grow justify-end">
      {account ? (
        <CardRow
          emoji="🎟️"
          title={`Fits ${account.roomCap} guests`}
          {...(account.passActive ? { subtitle: "With your Party Pass" } : upgradeProps)}
        />
      ) : (
        <PassStatusRow />
      )}
    </View>
  );
}
