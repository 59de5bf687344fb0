import { getPositionMs, type RoomState } from "@aux-populi/room-client";
import { useEffect, useState } from "react";

import { useRoomState } from "./useRoomClient";

/** Selects a value that depends on the playback position. The caller renders once a second. */
export function usePlaybackSelector<Value>(
  selector: (state: RoomState, positionMs: number) => Value,
): Value {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = window.setInterval(() => setNowMs(Date.now()), 1000);
    return () => window.clearInterval(timer);
  }, []);

  return useRoomState((state, { clockOffsetMs }) =>
    selector(state, getPositionMs(state, nowMs + clockOffsetMs)),
  );
}
