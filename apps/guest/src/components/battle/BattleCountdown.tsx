import { formatBattleDeadline } from "@aux-populi/room-client";
import type { ReactElement } from "react";
import { IoTimeOutline } from "react-icons/io5";

import { usePlaybackSelector } from "../../hooks/usePlaybackSelector";
import { Chip } from "../shared/Chip";

export function BattleCountdown(): ReactElement {
  const label = usePlaybackSelector(formatBattleDeadline);
  return (
    <Chip>
      <IoTimeOutline aria-hidden className="size-[1.25em]" />
      <span role="timer" className="tabular-nums">
        {label}
      </span>
    </Chip>
  );
}
