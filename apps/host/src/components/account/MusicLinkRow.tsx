import type { ReactElement } from "react";

import { useForgetLibrary } from "~/hooks/useForgetLibrary";
import { useLinkedServer } from "~/hooks/useLinkedServer";
import { useRetryableMutation } from "~/hooks/useRetryableMutation";

import { ConfirmedActionRow } from "./ConfirmedActionRow";

export function MusicLinkRow(): ReactElement {
  const server = useLinkedServer();
  const unlink = useRetryableMutation(useForgetLibrary());
  return (
    <ConfirmedActionRow
      emoji="🎧"
      title="Music library"
      subtitle={server ? `${server.username} at ${server.address}` : "Linked on this phone"}
      actionTitle="Relink"
      confirmation={{
        title: "Relink your music?",
        message: "This phone forgets the current library. An open room pauses and keeps its queue.",
        confirmTitle: "Relink music",
      }}
      mutation={unlink}
    />
  );
}
