import type { Track } from "@aux-populi/api";
import { isolateText } from "@aux-populi/room-client";
import { type ReactElement, useState } from "react";
import { IoClose } from "react-icons/io5";

import { useIsOnline } from "../../hooks/useRoomClient";
import { useWithdrawTrack } from "../../hooks/useWithdrawTrack";
import { ConfirmationSheet } from "../shared/ConfirmationSheet";

/** A badge on the row's artwork. The whole artwork is the tap target. */
export function WithdrawButton({ track }: { track: Track }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const isOnline = useIsOnline();
  const withdrawTrack = useWithdrawTrack();
  return (
    <>
      <button
        type="button"
        title="Withdraw"
        aria-label={`Withdraw ${track.title}`}
        disabled={!isOnline}
        onClick={() => setIsConfirming(true)}
        className="pressable absolute inset-0 size-full rounded-row"
      >
        <IoClose
          aria-hidden
          className="absolute -left-1.5 -top-1.5 size-6 rounded-full border-2 border-background bg-text p-0.5 text-background"
        />
      </button>
      {isConfirming && (
        <ConfirmationSheet
          title={`Withdraw ${isolateText(track.title)}?`}
          description="It leaves the queue with its votes, and you get the request back."
          confirmLabel="Withdraw"
          cancelLabel="Keep it"
          onConfirm={() => withdrawTrack(track)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
