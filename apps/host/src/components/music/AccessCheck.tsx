import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { Text, usePalette } from "~/components/shared";

import { LinkMusicLayout } from "./LinkMusicLayout";

export function AccessCheck(): ReactElement {
  const { primary } = usePalette();
  return (
    <LinkMusicLayout>
      <View className="grow items-center justify-center gap-4">
        <ActivityIndicator aria-hidden size="large" color={primary} />
        <Text>Checking your music…</Text>
      </View>
    </LinkMusicLayout>
  );
}
