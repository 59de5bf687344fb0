import type { Guest } from "@aux-populi/api";
import { getInitial, getJoinIndex } from "@aux-populi/room-client";
import { getAvatarColor } from "@aux-populi/theme";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "~/components/shared";
import { useRoomState } from "~/room/roomHooks";

const smallAvatarMaxSize = 30;

export function Avatar({ guest, size }: { guest: Guest; size: number }): ReactElement {
  const joinIndex = useRoomState((state) => getJoinIndex(state, guest.id));
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: getAvatarColor(joinIndex) }}
    >
      <Text
        variant={size > smallAvatarMaxSize ? "action" : "caption"}
        isBold={size <= smallAvatarMaxSize}
        tone="background"
        allowFontScaling={false}
      >
        {getInitial(guest.name)}
      </Text>
    </View>
  );
}
