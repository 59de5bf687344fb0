import { fixedColors } from "@aux-populi/theme";
import type { ReactElement, RefObject } from "react";
import { useWindowDimensions, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import type Svg from "react-native-svg";

import { Gradient, Text, useIsShortWindow } from "~/components/shared";
import { useRoomState } from "~/room/roomHooks";

export function InviteCard({ qrCodeRef }: { qrCodeRef: RefObject<Svg | null> }): ReactElement {
  const code = useRoomState(({ room }) => room.code);
  const joinUrl = useRoomState(({ room }) => room.joinUrl);
  const { width, height } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const qrCodeSize = Math.round(Math.min(width * 0.7, height * (isShortWindow ? 0.29 : 0.32)));

  return (
    <Gradient
      className={`items-center rounded-[32px] px-4 pb-3.5 ${isShortWindow ? "pt-4" : "pt-6"}`}
    >
      <View
        accessible
        role="img"
        aria-label="QR code to join this room"
        className="overflow-hidden rounded-input"
      >
        <QRCode
          value={joinUrl}
          size={qrCodeSize}
          quietZone={qrCodeSize / 10}
          color={fixedColors.qrDark}
          backgroundColor={fixedColors.qrLight}
          getRef={(svg: Svg | null) => {
            qrCodeRef.current = svg;
          }}
        />
      </View>
      <Text
        testID="room-code"
        aria-label={`Room code ${[...code].join(" ")}`}
        variant={isShortWindow ? "title" : "hero"}
        tone="background"
        className={`tracking-[4px] ${isShortWindow ? "mt-1.5" : "mt-3"}`}
      >
        {code}
      </Text>
      <Text
        testID="join-address"
        variant="detail"
        tone="background"
        isBold
        selectable
        className="mt-1 self-stretch text-center"
      >
        {joinUrl.replace(/^https?:\/\//, "")}
      </Text>
    </Gradient>
  );
}
