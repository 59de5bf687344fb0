import type { ReactElement } from "react";
import { View } from "react-native";

import { EmptyState, SkeletonRows, useIsShortWindow } from "~/components/shared";
import { useIsConnecting } from "~/hooks/room/useConnection";
import { useHasBattle } from "~/hooks/room/useHasBattle";

export function EmptyQueue(): ReactElement | null {
  const isConnecting = useIsConnecting();
  const isShortWindow = useIsShortWindow();
  const hasBattle = useHasBattle();
  if (hasBattle) return null;

  return (
    <View className="px-gutter">
      {isConnecting ? (
        <SkeletonRows />
      ) : (
        <View className={isShortWindow ? "pt-8" : "pt-32"}>
          <EmptyState
            emoji="🪩"
            title="The queue is empty."
            message="Requests land here. Tap + to add your own."
          />
        </View>
      )}
    </View>
  );
}
