import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { IconButton, useIsShortWindow } from "~/components/shared";

export function AddSongButton(): ReactElement {
  const router = useRouter();
  return (
    <View
      className="absolute bottom-3 right-gutter rounded-full"
      style={{ boxShadow: "0 6px 18px rgba(0, 0, 0, 0.5)" }}
    >
      <IconButton
        icon="add"
        variant="filled"
        size={useIsShortWindow() ? 52 : 60}
        accessibilityLabel="Add a song"
        onPress={() => router.push("/room/search")}
      />
    </View>
  );
}
