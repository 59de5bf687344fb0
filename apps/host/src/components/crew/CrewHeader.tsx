import { getActiveGuests } from "@aux-populi/room-client";
import type { ReactElement } from "react";

import { ProgressBar } from "~/components/room/ProgressBar";
import { Header, Text } from "~/components/shared";
import { useRoomState } from "~/room/roomHooks";

export function CrewHeader(): ReactElement {
  const guestCount = useRoomState((state) => getActiveGuests(state).length);
  const cap = useRoomState(({ room }) => room.cap);
  return (
    <>
      <Header
        title="Crew"
        trailing={
          <Text testID="crew-count" aria-label={`${guestCount} of ${cap} guests`} variant="heading">
            {guestCount}
            <Text variant="heading" tone="muted">{` / ${cap}`}</Text>
          </Text>
        }
      />
      <ProgressBar fraction={guestCount / cap} />
    </>
  );
}
