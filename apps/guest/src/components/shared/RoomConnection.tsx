import { RoomClient } from "@aux-populi/room-client";
import { type ReactNode, useEffect, useState } from "react";

import { RoomClientContext } from "../../hooks/useRoomClient";

interface RoomConnectionProps {
  code: string;
  token: string;
  children: ReactNode;
}

/** Provides a `RoomClient` while mounted, and probes its socket whenever the device wakes. */
export function RoomConnection({ code, token, children }: RoomConnectionProps): ReactNode {
  const [client, setClient] = useState<RoomClient | null>(null);

  useEffect(() => {
    const newClient = new RoomClient({ serverUrl: window.location.origin, code, token });
    const probeIfVisible = (): void => {
      if (!document.hidden) newClient.probeConnection();
    };
    document.addEventListener("visibilitychange", probeIfVisible);
    window.addEventListener("online", probeIfVisible);
    window.addEventListener("offline", probeIfVisible);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the constructor opens a socket, so it cannot run during render
    setClient(newClient);
    return () => {
      document.removeEventListener("visibilitychange", probeIfVisible);
      window.removeEventListener("online", probeIfVisible);
      window.removeEventListener("offline", probeIfVisible);
      newClient.close();
    };
  }, [code, token]);

  return client && <RoomClientContext value={client}>{children}</RoomClientContext>;
}
