import { type ReactElement, useRef } from "react";
import type Svg from "react-native-svg";

import { RoomScreen } from "~/components/room/RoomScreen";
import { AccessNotice } from "~/components/share/AccessNotice";
import { CodeExpiry } from "~/components/share/CodeExpiry";
import { InviteButtons } from "~/components/share/InviteButtons";
import { InviteCard } from "~/components/share/InviteCard";
import { Header, IconButton } from "~/components/shared";
import { useShareQrImage } from "~/hooks/room/useInviteActions";

export default function ShareScreen(): ReactElement {
  const qrCodeRef = useRef<Svg>(null);
  const shareQrImage = useShareQrImage();
  const shareButton = (
    <IconButton
      icon="download-outline"
      accessibilityLabel="Share the QR code as an image"
      onPress={() => qrCodeRef.current?.toDataURL(shareQrImage)}
    />
  );
  return (
    <RoomScreen
      header={<Header title="Get them in" trailing={shareButton} />}
      contentClassName="gap-3"
    >
      <AccessNotice />
      <InviteCard qrCodeRef={qrCodeRef} />
      <InviteButtons />
      <CodeExpiry />
    </RoomScreen>
  );
}
