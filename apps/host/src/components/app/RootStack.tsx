import { DarkTheme, Stack, ThemeProvider as NavigationThemeProvider } from "expo-router";
import type { ReactElement } from "react";

import { usePalette } from "~/components/shared";
import { useEntryRoute } from "~/hooks/useEntryRoute";
import { useIsRoomOpen } from "~/hooks/useIsRoomOpen";
import { useReopenRoomAtLaunch } from "~/hooks/useReopenRoomAtLaunch";

/** When a guard closes on the current screen, the router shows the first screen that is open. */
export function RootStack(): ReactElement {
  const { background } = usePalette();
  const entryRoute = useEntryRoute();
  const isRoomOpen = useIsRoomOpen();
  useReopenRoomAtLaunch();

  return (
    <NavigationThemeProvider value={{ ...DarkTheme, colors: { ...DarkTheme.colors, background } }}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={entryRoute === "/welcome"}>
          <Stack.Screen name="welcome" />
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="create-account" />
          <Stack.Screen name="reset-password" />
        </Stack.Protected>
        <Stack.Protected guard={entryRoute === "/link-music"}>
          <Stack.Screen name="link-music" />
        </Stack.Protected>
        <Stack.Protected guard={entryRoute === "/"}>
          <Stack.Screen name="index" />
          <Stack.Screen name="create-room" />
          <Stack.Screen name="account" />
          {/* Not a native modal, which would cover the toasts. */}
          <Stack.Screen name="party-pass" options={{ animation: "slide_from_bottom" }} />
          <Stack.Protected guard={isRoomOpen}>
            <Stack.Screen name="room" />
          </Stack.Protected>
        </Stack.Protected>
      </Stack>
    </NavigationThemeProvider>
  );
}
