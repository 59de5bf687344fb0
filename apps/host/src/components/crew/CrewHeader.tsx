import { getActiveGuests } from "@aux-populi/room-client";
import type { ReactElement } from "react";

import { ProgressBar } from "~/components/room/ProgressBar";
import { Header, Text } from "~/components/shared";
import { useIsConnecting } from "~/hooks/room/useConnection";
import { useRoomState } from "~/room/roomHooks";

export function CrewHeader(): ReactElement {
  const guestCount = useRoomState((state) => getActiveGuests(state).length);
  const cap = useRoomState(({ room }) => room.cap);
  const isConnecting = useIsConnecting();
  return (
    <>
      <Header
        title="Crew"
        trailing={
          !isConnecting && (
            <Text
              testID="crew-count"
              aria-label={`${guestCount} of ${cap} guests`}
              variant="heading"
            >
              {guestCount}
              <Text variant="heading" tone="muted">{` / ${cap}`}</Text>
            </Text>
          )
        }
      />
      <ProgressBar fraction={guestCount / cap} />
    </>
  );
}
