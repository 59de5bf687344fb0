import { getActiveGuests } from "@aux-populi/room-client";
import type { ReactElement } from "react";

import { Banner } from "~/components/shared";
import { useRoomState } from "~/room/roomHooks";

/** Says why the code would let nobody in. */
export function AccessNotice(): ReactElement | null {
  const isLocked = useRoomState(({ room }) => room.settings.isLocked);
  const isFull = useRoomState((state) => getActiveGuests(state).length >= state.room.cap);
  if (!isLocked && !isFull) return null;
  return (
    <Banner
      variant="info"
      icon={isLocked ? "lock-closed" : "people"}
      message={`The room is ${isLocked ? "locked" : "full"}. Nobody new can join.`}
    />
  );
}
