import { minutesToMilliseconds } from "date-fns";
import { create } from "zustand";

import { useRoomState } from "~/room/roomHooks";

import { useRoomRemainingMs } from "./useRoomRemainingMs";

const warningThresholdsMs = [10, 60].map(minutesToMilliseconds);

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
  const remainingMs = useRoomRemainingMs();
  const dismissedWarningId = useDismissal((state) => state.warningId);

  const thresholdMs = warningThresholdsMs.find((candidateMs) => remainingMs <= candidateMs);
  const warningId = `${expiresAt}/${thresholdMs}`;
  if (thresholdMs === undefined || warningId === dismissedWarningId) return null;
  return { remainingMs, dismissWarning: () => useDismissal.setState({ warningId }) };
}
