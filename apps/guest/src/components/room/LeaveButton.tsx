import { type ReactElement, useState } from "react";

import { useLeaveRoom } from "../../hooks/useLeaveRoom";
import { useIsOnline } from "../../hooks/useRoomClient";
import { Button } from "../shared/Button";
import { ConfirmationSheet } from "../shared/ConfirmationSheet";

export function LeaveButton(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const isOnline = useIsOnline();
  const leaveRoom = useLeaveRoom();
  return (
    <>
      <Button
        variant="quiet"
        size="small"
        disabled={!isOnline}
        onClick={() => setIsConfirming(true)}
      >
        Leave
      </Button>
      {isConfirming && (
        <ConfirmationSheet
          title="Leave the party?"
          description="Your spot opens up for someone else. Your requests and votes stay."
          confirmLabel="Leave"
          cancelLabel="Keep partying"
          onConfirm={leaveRoom}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
