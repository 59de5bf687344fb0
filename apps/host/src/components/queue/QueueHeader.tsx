import { modeLabels } from "@aux-populi/room-client";
import type { ReactElement } from "react";

import { Chip, Emoji, Header } from "~/components/shared";
import { useRoomState } from "~/room/roomHooks";

export function QueueHeader(): ReactElement {
  const { name, emoji } = useRoomState(({ room }) => modeLabels[room.mode]);
  return (
    <Header
      title="Queue"
      trailing={<Chip title={name} leading={<Emoji symbol={emoji} size={14} />} />}
    />
  );
}
