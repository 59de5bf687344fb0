import { minutesToMilliseconds } from "date-fns";
import { useEffect, useState } from "react";
import { create } from "zustand";

import { useRoomState, useRoomStore } from "~/room/roomHooks";

const warningThresholdsMs = [10, 60].map(minutesToMilliseconds);
const refreshIntervalMs = 15_000;

// Outside the component, because each tab mounts its own banner.
const useDismissal = create<{ warningId: string | null }>(() => ({ warningId: null }));

interface ExpiryWarning {
  remainingMs: number;
  /** Hides the warning until the next threshold. */
  dismissWarning: () => void;
}

/** Returns a warning from 60 minutes before the room expires, and again from 10 minutes. */
export function useExpiryWarning(): ExpiryWarning | null {
  const expiresAt = useRoomState(({ room }) => room.expiresAt);
  const clockOffsetMs = useRoomStore((state) => state.clockOffsetMs);
  const dismissedWarningId = useDismissal((state) => state.warningId);
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceTimeMs(Date.now()), refreshIntervalMs);
    return () => clearInterval(timer);
  }, []);

  const remainingMs = Date.parse(expiresAt) - (deviceTimeMs + clockOffsetMs);
  const thresholdMs = warningThresholdsMs.find((candidateMs) => remainingMs <= candidateMs);
  const warningId = `${expiresAt}/${thresholdMs}`;
  if (thresholdMs === undefined || warningId === dismissedWarningId) return null;
  return { remainingMs, dismissWarning: () => useDismissal.setState({ warningId }) };
}
