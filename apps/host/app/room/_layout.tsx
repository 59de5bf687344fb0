import { palettes } from "@aux-populi/theme";
import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { ThemeProvider } from "~/components/shared";
import { useRoomState } from "~/room/roomHooks";

export default function RoomLayout(): ReactElement {
  const theme = useRoomState(({ room }) => room.theme);
  const contentStyle = { backgroundColor: palettes[theme].background };
  return (
    <ThemeProvider themeName={theme}>
      <Stack screenOptions={{ headerShown: false, contentStyle }} />
    </ThemeProvider>
  );
}
