import type { Track } from "@aux-populi/api";
import { getRequesterName, getUpcomingTracks, type RoomState } from "@aux-populi/room-client";
import clsx from "clsx";
import type { ReactElement } from "react";
import { IoCaretUp } from "react-icons/io5";
import { useShallow } from "zustand/react/shallow";

import { useIsVotable } from "../../hooks/useIsVotable";
import { useRoomState } from "../../hooks/useRoomClient";
import { Artwork } from "../shared/Artwork";

const cardCount = 3;

export function DisplayQueue(): ReactElement {
  const tracks = useRoomState(
    useShallow((state: RoomState) => getUpcomingTracks(state).slice(0, cardCount)),
  );
  const isPaused = useRoomState(({ room }) => room.settings.areRequestsPaused);
  return (
    <section>
      <h2 className="eyebrow mb-2.5 text-body">Up next</h2>
      <ol aria-label="Queue" className="grid h-[7.25rem] grid-cols-3 gap-[1.1rem]">
        {tracks.map((track, index) => (
          <QueueCard key={track.id} track={track} isNext={index === 0} />
        ))}
        {tracks.length < cardCount && (
          <li
            className="display-type flex items-center justify-center rounded-3xl border-[0.125rem] border-dashed border-text/25 px-6 text-center text-heading text-muted"
            style={{ gridColumn: `span ${cardCount - tracks.length}` }}
          >
            {isPaused ? "Requests are paused" : "Your song here. Scan the code!"}
          </li>
        )}
      </ol>
    </section>
  );
}

function QueueCard({ track, isNext }: { track: Track; isNext: boolean }): ReactElement {
  const requesterName = useRoomState((state) => getRequesterName(state, track));
  const isVotable = useIsVotable(track);
  return (
    <li
      className={clsx(
        "flex animate-rise items-center gap-4 rounded-3xl border-[0.125rem] bg-surface pl-3.5 pr-5",
        isNext ? "border-primary" : "border-transparent",
      )}
    >
      <Artwork artworkUrl={track.artworkUrl} className="size-[5.25rem] rounded-2xl" />
      <div className="min-w-0 flex-1 text-left">
        <p
          data-testid="title"
          dir="auto"
          className="display-type line-clamp-2 break-words text-[1.45rem] leading-tight"
        >
          {track.title}
        </p>
        <p dir="auto" className="truncate text-action text-muted">
          {requesterName}
        </p>
      </div>
      {isVotable && (
        <p className="display-type flex items-center text-[2rem] text-primary">
          <IoCaretUp role="img" aria-label="Votes" className="size-6" />
          {track.votes}
        </p>
      )}
    </li>
  );
}
