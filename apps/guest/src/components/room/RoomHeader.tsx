import { getActiveGuests } from "@aux-populi/room-client";
import type { ReactElement } from "react";
import { IoLockClosed, IoPeople } from "react-icons/io5";

import { useRoomState } from "../../hooks/useRoomClient";
import { Chip } from "../shared/Chip";
import { Logo } from "../shared/Logo";

export function RoomHeader(): ReactElement {
  const room = useRoomState((state) => state.room);
  const guestCount = useRoomState((state) => getActiveGuests(state).length);
  return (
    <div className="flex min-h-[3.75rem] items-center gap-2.5 xs:min-h-[4.5rem] desktop:min-h-24">
      <Logo className="size-7 xs:size-8 desktop:size-10" />
      <h1
        dir="auto"
        className="display-type line-clamp-2 min-w-0 flex-1 break-words text-left text-body leading-tight xs:text-action desktop:text-heading"
      >
        {room.name}
      </h1>
      <Chip>
        <IoPeople role="img" aria-label="Guests" className="size-4" />
        <span>
          {guestCount}
          <span className="hidden xs:inline"> · {room.code}</span>
        </span>
        {room.settings.isLocked && <IoLockClosed role="img" aria-label="Locked" />}
      </Chip>
    </div>
  );
}
