import type { ReactElement } from "react";
import { View } from "react-native";

import { Skeleton } from "~/components/shared";

export function PlayerSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="aspect-square w-full max-w-[420px] self-center rounded-artwork bg-text/10" />
      <View className="mt-6 h-6 w-2/3 rounded-full bg-text/10" />
      <View className="mt-3 h-4 w-1/3 rounded-full bg-text/10" />
      <View className="mt-6 h-1.5 rounded-full bg-text/10" />
      <View className="mt-6 size-20 self-center rounded-full bg-text/10" />
    </Skeleton>
  );
}
