import { getRemainingRequestCount } from "@aux-populi/room-client";
import type { ReactElement } from "react";
import { IoHourglass, IoPause } from "react-icons/io5";

import { useRoomState } from "../../hooks/useRoomClient";
import { Chip } from "../shared/Chip";
import { Notice } from "../shared/Notice";
import { SectionHeading } from "../shared/SectionHeading";

/** The heading of the search, with the requests left and the reason why none can be made. */
export function RequestLimitHeader({ title }: { title: string }): ReactElement {
  const remainingCount = useRoomState(getRemainingRequestCount);
  const requestLimit = useRoomState(({ room }) => room.requestLimit);
  const isPaused = useRoomState(({ room }) => room.settings.areRequestsPaused);
  return (
    <>
      <SectionHeading title={title}>
        <Chip>{`${remainingCount} of ${requestLimit} requests left`}</Chip>
      </SectionHeading>
      <div role="status" className="my-2 text-detail empty:my-0">
        {isPaused && (
          <Notice icon={IoPause} title="The host paused requests." detail="Check back in a bit." />
        )}
        {!isPaused && remainingCount === 0 && (
          <Notice
            icon={IoHourglass}
            title={`You have ${requestLimit} songs waiting.`}
            detail="Request more when one plays, or withdraw one."
          />
        )}
      </div>
    </>
  );
}
