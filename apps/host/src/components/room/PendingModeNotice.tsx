import { modeLabels } from "@aux-populi/room-client";
import type { ReactElement } from "react";

import { Text } from "~/components/shared";
import { useRoomState } from "~/room/roomHooks";

export function PendingModeNotice(): ReactElement | null {
  const pendingMode = useRoomState(({ room }) => room.pendingMode);
  if (!pendingMode) return null;
  return (
    <Text aria-live="polite" variant="caption" tone="secondary" isBold>
      {modeLabels[pendingMode].name} starts after this song.
    </Text>
  );
}
