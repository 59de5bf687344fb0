import { formatMinutes } from "@aux-populi/room-client";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, Text } from "~/components/shared";
import { useRoomRemainingMs } from "~/hooks/room/useRoomRemainingMs";

export function ExpiryCountdown(): ReactElement {
  const remainingMs = useRoomRemainingMs();
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="time-outline" size={18} tone="background" />
      <Text variant="detail" tone="background" isBold>
        Ends in {formatMinutes(remainingMs)}
      </Text>
    </View>
  );
}
