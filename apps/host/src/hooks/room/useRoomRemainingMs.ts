import { useEffect, useState } from "react";

import { useRoomState, useRoomStore } from "~/room/roomHooks";

const refreshIntervalMs = 10_000;

/** Returns the time until the room expires, measured on the server's clock. */
export function useRoomRemainingMs(): number {
  const expiresAt = useRoomState(({ room }) => room.expiresAt);
  const clockOffsetMs = useRoomStore((state) => state.clockOffsetMs);
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceTimeMs(Date.now()), refreshIntervalMs);
    return () => clearInterval(timer);
  }, []);
  return Date.parse(expiresAt) - (deviceTimeMs + clockOffsetMs);
}
