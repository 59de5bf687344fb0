import "./messageEventPolyfill";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useState, type PropsWithChildren, type ReactElement } from "react";
import { AppState } from "react-native";

import { useMusicLinkStatus } from "~/hooks/useMusicLinkStatus";
import { useServices } from "~/providers/ServicesProvider";
import { useApi, useSession } from "~/providers/SessionProvider";

import { RoomSessionContext, usePlayback, useRoomSession } from "./roomHooks";
import { RoomSessionManager } from "./RoomSessionManager";

/** Mount it above the router, so that the music continues on every screen. */
export function RoomSessionProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const api = useApi();
  const token = useSession((state) => state.token);
  const isSignedOut = useSession((state) => state.status !== "loading" && state.token === null);
  const isMusicLinkRequired = useMusicLinkStatus() === "required";
  const [manager] = useState(
    () => new RoomSessionManager({ services, api, storage: AsyncStorage }),
  );

  useEffect(() => {
    if (!token) return;
    // With no library, this phone could neither play a song nor answer a guest's search.
    if (isMusicLinkRequired) manager.stop();
    else void manager.start(token);
    return () => manager.stop();
  }, [manager, token, isMusicLinkRequired]);

  useEffect(() => {
    if (isSignedOut) manager.closeRoom();
  }, [manager, isSignedOut]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") manager.getOpenSession()?.handleForeground();
    });
    return () => subscription.remove();
  }, [manager]);

  return (
    <RoomSessionContext value={manager}>
      <SilentRoomWakeLock />
      {children}
    </RoomSessionContext>
  );
}

// iOS suspends a locked app that plays no audio, and the next request would then not start.
function SilentRoomWakeLock(): ReactElement | null {
  const isOpen = useRoomSession((state) => state.status === "open");
  const isSilent = usePlayback(
    (state) => state.status !== "playing" && state.problem !== "otherDevice",
  );
  return isOpen && isSilent ? <WakeLock /> : null;
}

function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
