import { getRemainingRequestCount } from "@aux-populi/room-client";
import clsx from "clsx";
import { type ReactElement, useEffect, useRef } from "react";
import { IoPause, IoSearch } from "react-icons/io5";

import { useRoomState } from "../../hooks/useRoomClient";
import { Button } from "../shared/Button";

interface RequestButtonProps {
  /** True while the search is open. The button takes the focus back when the search closes. */
  isHidden: boolean;
  onClick: () => void;
}

export function RequestButton({ isHidden, onClick }: RequestButtonProps): ReactElement {
  const remainingCount = useRoomState(getRemainingRequestCount);
  const isPaused = useRoomState(({ room }) => room.settings.areRequestsPaused);
  const buttonRef = useRef<HTMLButtonElement>(null);
  const wasHiddenRef = useRef(isHidden);
  const Icon = isPaused ? IoPause : IoSearch;

  useEffect(() => {
    if (wasHiddenRef.current && !isHidden) buttonRef.current?.focus({ preventScroll: true });
    wasHiddenRef.current = isHidden;
  }, [isHidden]);

  return (
    <div hidden={isHidden}>
      <Button
        ref={buttonRef}
        variant={isPaused ? "outlined" : "filled"}
        className={clsx(isPaused && "bg-background")}
        onClick={onClick}
      >
        <Icon aria-hidden className="size-5 shrink-0" />
        {isPaused ? "Requests are paused" : `Request a song · ${remainingCount} left`}
      </Button>
    </div>
  );
}
