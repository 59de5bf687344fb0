import type { ReactElement } from "react";
import { Text as NativeText, View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { Gradient, Icon, Text, useIsShortWindow, usePalette } from "~/components/shared";

import { passRoomCap } from "./passTerms";

export function PassTicket({ isActive }: { isActive: boolean }): ReactElement {
  const { background } = usePalette();
  const isShortWindow = useIsShortWindow();
  const fontSize = isShortWindow ? 52 : 104;

  return (
    <View
      accessible
      role="img"
      aria-label={`Party Pass: ${passRoomCap} guests in every room`}
      className={`rounded-artwork ${isShortWindow ? "mx-4 mt-2" : "mx-2.5 mb-5 mt-5"}`}
      style={{ transform: [{ rotate: "-4deg" }], boxShadow: "0 18px 40px rgba(0, 0, 0, 0.4)" }}
    >
      <Gradient
        className={`overflow-hidden rounded-artwork ${isShortWindow ? "px-5 py-3" : "p-6"}`}
      >
        <View className="flex-row items-center justify-between">
          <Text variant="action" tone="background" allowFontScaling={false}>
            PARTY PASS
          </Text>
          <Icon name={isActive ? "checkmark-circle" : "ticket"} size={28} tone="background" />
        </View>
        <NativeText
          allowFontScaling={false}
          className="font-display text-background"
          style={{ fontSize, lineHeight: fontSize * 1.08 }}
        >
          {passRoomCap}
        </NativeText>
        {/* iOS cannot draw a dashed border on one side only. */}
        <Svg width="100%" height={2}>
          <Line
            x2="100%"
            y1={1}
            y2={1}
            stroke={background}
            strokeOpacity={0.4}
            strokeWidth={2}
            strokeDasharray="6 4"
          />
        </Svg>
        <View className={`flex-row justify-between ${isShortWindow ? "pt-1.5" : "pt-3"}`}>
          <Text variant="detail" tone="background" isBold allowFontScaling={false}>
            guests in every room
          </Text>
          <Text variant="detail" tone="background" isBold allowFontScaling={false}>
            {isActive ? "Active" : "1 year"}
          </Text>
        </View>
      </Gradient>
    </View>
  );
}
