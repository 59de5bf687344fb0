import { formatMinutes } from "@aux-populi/room-client";
import type { ReactElement } from "react";

import { Banner } from "~/components/shared";
import { useIsReconnecting } from "~/hooks/room/useConnection";
import { useExpiryWarning } from "~/hooks/room/useExpiryWarning";
import { usePlayback } from "~/room/roomHooks";

export function OfflineBanner(): ReactElement | null {
  const isOffline = useIsReconnecting();
  const isPlaying = usePlayback(({ status }) => status === "playing" || status === "loading");
  if (!isOffline) return null;
  const message = `You're offline. ${isPlaying ? "The music keeps playing." : "Reconnecting…"}`;
  return <Banner icon="cloud-offline" message={message} />;
}

export function ExpiryBanner(): ReactElement | null {
  const warning = useExpiryWarning();
  if (!warning) return null;
  return (
    <Banner
      icon="time"
      message={`This room ends in ${formatMinutes(warning.remainingMs)}.`}
      action={{ title: "Got it", onPress: warning.dismissWarning }}
    />
  );
}
