import type { ReactElement } from "react";
import { View } from "react-native";

import { Text, useIsShortWindow } from "~/components/shared";

export function LinkMusicIntro({ message }: { message: string }): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <View className="gap-2">
      <Text role="heading" variant={isShortWindow ? "heading" : "hero"}>
        Bring your music.
      </Text>
      <Text variant={isShortWindow ? "detail" : "body"}>{message}</Text>
    </View>
  );
}
