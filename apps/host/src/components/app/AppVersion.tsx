import Constants from "expo-constants";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "~/components/shared";

export function AppVersion(): ReactElement {
  return (
    <View className="grow items-center justify-end">
      <Text variant="caption" tone="muted">
        Aux Populi {Constants.expoConfig?.version}
      </Text>
    </View>
  );
}
