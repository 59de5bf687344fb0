import { BricolageGrotesque_800ExtraBold } from "@expo-google-fonts/bricolage-grotesque/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";

import { useSession } from "~/providers/SessionProvider";
import { useRoomSession } from "~/room/roomHooks";

/** Hides the splash screen once the fonts and the stored state are loaded. It needs no network. */
export function useIsAppReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts({
    BricolageGrotesque_800ExtraBold,
    ...Ionicons.font,
  });
  const isSessionRestored = useSession((state) => state.status !== "loading");
  const isRoomRestored = useRoomSession((state) => state.status !== "restoring");
  const isReady = (areFontsLoaded || fontError !== null) && isSessionRestored && isRoomRestored;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  return isReady;
}
