import { type ReactElement, useEffect, useState, useSyncExternalStore } from "react";

import { ClosedRoom } from "../components/room/ClosedRoom";
import { LoadingRoom } from "../components/room/LoadingRoom";
import { Room } from "../components/room/Room";
import { RoomConnection } from "../components/shared/RoomConnection";
import { useDocumentTheme } from "../hooks/useDocumentTheme";
import { useDocumentTitle } from "../hooks/useDocumentTitle";
import { useRoomStore } from "../hooks/useRoomClient";
import { deleteSession, getSessionToken, subscribeToIdentity } from "../stores/identity";
import { JoinPage } from "./JoinPage";

/** Shows room `code` if this browser has a token for it, and the Join form otherwise. */
export function GuestPage({ code }: { code: string }): ReactElement {
  const token = useSyncExternalStore(subscribeToIdentity, () => getSessionToken(code));
  const [isRejoining, setIsRejoining] = useState(false);

  if (!token || isRejoining) {
    return <JoinPage initialCode={code} onJoined={() => setIsRejoining(false)} />;
  }
  return (
    <RoomConnection key={token} code={code} token={token}>
      <GuestSession code={code} onRejoin={() => setIsRejoining(true)} />
    </RoomConnection>
  );
}

function GuestSession({ code, onRejoin }: { code: string; onRejoin: () => void }): ReactElement {
  const closeReason = useRoomStore((store) => store.closeReason);
  const hasSnapshot = useRoomStore(({ roomState }) => roomState !== null);
  useDocumentTheme(useRoomStore(({ roomState }) => roomState?.room.theme));
  useDocumentTitle(useRoomStore(({ roomState }) => roomState?.room.name));

  const isTokenStale =
    closeReason === "invalidToken" || (closeReason === "roomNotFound" && !hasSnapshot);
  useEffect(() => {
    if (isTokenStale) deleteSession(code);
  }, [code, isTokenStale]);

  if (closeReason && !isTokenStale) return <ClosedRoom reason={closeReason} onRejoin={onRejoin} />;
  return hasSnapshot ? <Room /> : <LoadingRoom />;
}
