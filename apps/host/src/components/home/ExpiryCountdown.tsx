import { formatMinutes } from "@aux-populi/room-client";
import { differenceInMilliseconds } from "date-fns";
import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";

import { Icon, Text } from "~/components/shared";
import { useRoomStore } from "~/room/roomHooks";

const refreshIntervalMs = 10_000;

export function ExpiryCountdown({ expiresAt }: { expiresAt: string }): ReactElement {
  const clockOffsetMs = useRoomStore((state) => state.clockOffsetMs);
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), refreshIntervalMs);
    return () => clearInterval(timer);
  }, []);

  const remainingMs = differenceInMilliseconds(expiresAt, nowMs + clockOffsetMs);

  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="time-outline" size={18} tone="background" />
      <Text variant="detail" tone="background" isBold>
        Ends in {formatMinutes(remainingMs)}
      </Text>
    </View>
  );
}
