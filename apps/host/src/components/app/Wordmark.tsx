import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Logo, Text } from "~/components/shared";

export function Wordmark({ trailing }: { trailing?: ReactNode }): ReactElement {
  return (
    <View className="min-h-target flex-row items-center gap-3">
      <Logo />
      <Text variant="action" className="flex-1">
        Aux Populi
      </Text>
      {trailing}
    </View>
  );
}
