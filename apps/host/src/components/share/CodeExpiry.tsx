import { format } from "date-fns";
import type { ReactElement } from "react";

import { Text } from "~/components/shared";
import { useRoomState } from "~/room/roomHooks";

export function CodeExpiry(): ReactElement {
  const expiresAt = useRoomState(({ room }) => room.expiresAt);
  return (
    <Text variant="caption" tone="muted" className="text-center">
      This code works until {format(expiresAt, "EEEE 'at' p")}.
    </Text>
  );
}
