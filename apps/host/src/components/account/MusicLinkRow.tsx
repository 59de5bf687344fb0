import type { ReactElement } from "react";

import { useLinkedServer } from "~/hooks/useLinkedServer";
import { useUnlinkMusic } from "~/hooks/useUnlinkMusic";

import { ConfirmedActionRow } from "./ConfirmedActionRow";

export function MusicLinkRow(): ReactElement {
  const server = useLinkedServer();
  return (
    <ConfirmedActionRow
      emoji="🎧"
      title="Music library"
      subtitle={server ? `${server.username} at ${server.address}` : "Linked on this phone"}
      actionTitle="Relink"
      confirmation={{
        title: "Relink your music?",
        message: "This phone forgets the current library. Any music stops until you link again.",
        confirmTitle: "Relink music",
      }}
      mutation={useUnlinkMusic()}
    />
  );
}
