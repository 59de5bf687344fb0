import { formatCount, getActiveGuests, modeLabels } from "@aux-populi/room-client";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { IconButton, Text } from "~/components/shared";
import { useRoomState } from "~/room/roomHooks";

export function NowPlayingHeader(): ReactElement {
  const router = useRouter();
  const name = useRoomState(({ room }) => room.name);
  const mode = useRoomState(({ room }) => room.mode);
  const guestCount = useRoomState((state) => getActiveGuests(state).length);

  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon="chevron-back"
        accessibilityLabel="Home"
        onPress={() => router.dismissTo("/")}
      />
      <View className="flex-1">
        <Text role="heading" variant="action" numberOfLines={1} className="text-center">
          {name}
        </Text>
        <Text variant="caption" className="text-center">
          {modeLabels[mode].name} · {formatCount(guestCount, "guest")}
        </Text>
      </View>
      <IconButton
        icon="search"
        accessibilityLabel="Search songs"
        onPress={() => router.push("/room/search")}
      />
    </View>
  );
}
