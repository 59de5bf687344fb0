import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, Text, useIsShortWindow } from "~/components/shared";

import { freeRoomCap, passRoomCap } from "./passTerms";

const benefits = [
  `${passRoomCap} guests a room, up from ${freeRoomCap}`,
  "Every room you start for a year",
  "Made for bars, weddings and events",
];

export function PassBenefits(): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <View className={isShortWindow ? "gap-1" : "gap-3.5"}>
      {benefits.map((benefit) => (
        <View
          key={benefit}
          className={`flex-row items-center ${isShortWindow ? "gap-2" : "gap-3"}`}
        >
          <Icon name="checkmark" size={isShortWindow ? 18 : 22} tone="primary" />
          <Text variant={isShortWindow ? "caption" : "body"} className="flex-1">
            {benefit}
          </Text>
        </View>
      ))}
    </View>
  );
}
