import type { Guest } from "@aux-populi/api";
import { formatStreak, getActiveGuests, getInitial, getJoinIndex } from "@aux-populi/room-client";
import { getAvatarColor } from "@aux-populi/theme";
import type { ReactElement } from "react";

import { useRoomState } from "../../hooks/useRoomClient";
import { Chip } from "../shared/Chip";
import { WindowedList } from "../shared/WindowedList";
import { LeaveButton } from "./LeaveButton";

const timeFormat = new Intl.DateTimeFormat(undefined, { hour: "numeric", minute: "2-digit" });

export function CrewPanel(): ReactElement {
  const guests = useRoomState(getActiveGuests);
  const viewerId = useRoomState(({ viewer }) => viewer.guestId);
  // The viewer leads the list with the Leave button, followed by the longest streaks.
  const sortedGuests = [...guests].sort(
    (first, second) =>
      Number(second.id === viewerId) - Number(first.id === viewerId) ||
      second.streak - first.streak,
  );
  return (
    <WindowedList
      label="Crew"
      items={sortedGuests}
      renderItem={(guest) => <CrewRow guest={guest} isViewer={guest.id === viewerId} />}
    />
  );
}

function CrewRow({ guest, isViewer }: { guest: Guest; isViewer: boolean }): ReactElement {
  const joinIndex = useRoomState((state) => getJoinIndex(state, guest.id));
  return (
    <div className="flex h-[4.5rem] items-center gap-3">
      <span
        aria-hidden
        className="display-type flex size-12 shrink-0 items-center justify-center rounded-full text-action text-background"
        style={{ backgroundColor: getAvatarColor(joinIndex) }}
      >
        {getInitial(guest.name)}
      </span>
      <div className="min-w-0 flex-1">
        <p data-testid="name" dir="auto" className="truncate text-left font-bold">
          {guest.name}
        </p>
        <p className="mt-0.5 truncate text-caption text-muted">
          {isViewer ? (
            <strong className="text-secondary">That's you</strong>
          ) : (
            `Joined ${timeFormat.format(new Date(guest.joinedAt))}`
          )}
        </p>
      </div>
      {guest.streak > 0 && (
        <Chip>
          <span role="img" aria-label={`Win streak of ${guest.streak}`}>
            {formatStreak(guest.streak)}
          </span>
        </Chip>
      )}
      {isViewer && <LeaveButton />}
    </div>
  );
}
