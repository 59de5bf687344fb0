import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { RootStack } from "~/components/app/RootStack";
import { ThemeProvider, ToastHost } from "~/components/shared";
import { useIsAppReady } from "~/hooks/useIsAppReady";
import { useRecordMusicLink } from "~/hooks/useRecordMusicLink";
import { useRoomLifecycle } from "~/hooks/useRoomLifecycle";
import { QueryProvider } from "~/providers/QueryProvider";
import { SessionProvider } from "~/providers/SessionProvider";
import { RoomSessionProvider } from "~/room/RoomSessionProvider";

export { CrashScreen as ErrorBoundary } from "~/components/app/CrashScreen";

export default function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <QueryProvider>
        <SessionProvider>
          <RoomSessionProvider>
            <ThemeProvider>
              <StatusBar style="light" />
              <AppContent />
              <ToastHost />
            </ThemeProvider>
          </RoomSessionProvider>
        </SessionProvider>
      </QueryProvider>
    </GestureHandlerRootView>
  );
}

function AppContent(): ReactElement | null {
  useRoomLifecycle();
  useRecordMusicLink();
  return useIsAppReady() ? <RootStack /> : null;
}
