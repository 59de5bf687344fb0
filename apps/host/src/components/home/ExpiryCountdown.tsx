import { differenceInMinutes } from "date-fns";
import { minutesInHour } from "date-fns/constants";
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

  const totalMinutes = Math.max(differenceInMinutes(expiresAt, nowMs + clockOffsetMs), 1);
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;

  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="time-outline" size={18} tone="background" />
      <Text variant="detail" tone="background" isBold>
        Ends in {hours > 0 ? `${hours}h ${minutes}m` : `${minutes}m`}
      </Text>
    </View>
  );
}
