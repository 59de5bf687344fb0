import type { ReactElement } from "react";
import { useLocationProperty } from "wouter/use-browser-location";

import { Display } from "../components/display/Display";
import { DisplayMessage } from "../components/display/DisplayMessage";
import { RoomConnection } from "../components/shared/RoomConnection";
import { useDocumentTheme } from "../hooks/useDocumentTheme";
import { useDocumentTitle } from "../hooks/useDocumentTitle";
import { useRoomStore } from "../hooks/useRoomClient";

const invalidLinkScreen = (
  <DisplayMessage
    emoji="📺"
    title="This link doesn't work"
    description="Open the big screen again from the Share tab of the host's app."
  />
);

/** The read-only page for a TV. Its token is the URL fragment, which stays out of access logs. */
export default function DisplayPage({ code }: { code: string }): ReactElement {
  const token = useLocationProperty(() => window.location.hash.slice(1));
  if (!token) return invalidLinkScreen;
  return (
    <RoomConnection key={token} code={code} token={token}>
      <DisplaySession />
    </RoomConnection>
  );
}

function DisplaySession(): ReactElement {
  const status = useRoomStore((store) => store.status);
  const closeReason = useRoomStore((store) => store.closeReason);
  const hasSnapshot = useRoomStore(({ roomState }) => roomState !== null);
  useDocumentTheme(useRoomStore(({ roomState }) => roomState?.room.theme));
  useDocumentTitle(useRoomStore(({ roomState }) => roomState?.room.name));

  if (closeReason === "invalidToken") return invalidLinkScreen;
  if (closeReason) {
    return (
      <DisplayMessage emoji="🌙" title="The party has ended" description="Thanks for the music." />
    );
  }
  if (hasSnapshot) return <Display />;
  return (
    <DisplayMessage
      emoji="📺"
      title={status === "reconnecting" ? "Reconnecting…" : "Connecting…"}
      description="The party shows up here in a moment."
    />
  );
}
