import type { Guest } from "@aux-populi/api";
import type { ReactElement } from "react";

import { ConfirmationSheet } from "~/components/shared";
import { useKickGuest } from "~/hooks/room/useKickGuest";

interface KickSheetProps {
  guest: Guest | null;
  onClose: () => void;
}

export function KickSheet({ guest, onClose }: KickSheetProps): ReactElement | null {
  const kickGuest = useKickGuest();
  if (!guest) return null;
  return (
    <ConfirmationSheet
      isVisible
      title={`Kick ${guest.name}?`}
      message="They leave the room, and their requests and votes go with them."
      confirmTitle="Kick them out"
      closeTitle="Let them stay"
      onConfirm={() => {
        onClose();
        kickGuest(guest.id);
      }}
      onClose={onClose}
    />
  );
}
