import type { ReactElement } from "react";

import { useIsRoomOpen } from "~/hooks/useIsRoomOpen";
import { useSignOut } from "~/hooks/useSignOut";

import { ConfirmedActionRow } from "./ConfirmedActionRow";

export function SignOutRow(): ReactElement {
  const isRoomOpen = useIsRoomOpen();
  return (
    <ConfirmedActionRow
      emoji="👋"
      title="Sign out"
      subtitle="Also unlinks your music"
      confirmation={{
        title: "Sign out?",
        message: isRoomOpen
          ? "The music stops. Your room stays open, and you can sign in again to return to it."
          : "You'll link your music again the next time you sign in.",
        confirmTitle: "Sign out now",
      }}
      mutation={useSignOut()}
    />
  );
}
