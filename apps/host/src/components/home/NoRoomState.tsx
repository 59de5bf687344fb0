import type { ReactElement } from "react";
import { View } from "react-native";

import { Text, useIsShortWindow } from "~/components/shared";
import { CoverFan } from "~/components/illustrations/CoverFan";

export function NoRoomState(): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <View className="grow items-center justify-center gap-2 py-2">
      <CoverFan coverSize={isShortWindow ? 104 : 168} />
      <Text role="heading" variant={isShortWindow ? "heading" : "title"} className="text-center">
        No room running.
      </Text>
      <Text tone="muted" variant={isShortWindow ? "detail" : "body"} className="text-center">
        Start one, show the code,{"\n"}and let your guests fill the queue.
      </Text>
    </View>
  );
}
