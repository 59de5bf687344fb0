import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";

import { queryKeys } from "~/api/queryKeys";
import { ErrorState, Skeleton, Text, useIsShortWindow } from "~/components/shared";
import { useOpenRoom } from "~/hooks/useOpenRoom";
import { useOpenRoomState } from "~/room/roomHooks";

import { LiveRoomCard } from "./LiveRoomCard";
import { NoRoomState } from "./NoRoomState";

export function RoomOverview(): ReactElement {
  const isShortWindow = useIsShortWindow();
  const room = useOpenRoomState((state) => state.room);
  const { isPending, isError } = useOpenRoom();
  const queryClient = useQueryClient();

  if (room) {
    return (
      <>
        <Text
          role="heading"
          variant={isShortWindow ? "heading" : "hero"}
          className={isShortWindow ? "" : "mb-1.5 mt-4"}
        >
          The party's{isShortWindow ? " " : "\n"}still going.
        </Text>
        <LiveRoomCard room={room} />
      </>
    );
  }
  if (isPending) return <OverviewSkeleton />;
  if (isError) {
    return (
      <ErrorState
        title="Can't reach the server."
        message="Check your connection and try again."
        onRetry={() => void queryClient.refetchQueries({ queryKey: queryKeys.account })}
      />
    );
  }
  return <NoRoomState />;
}

function OverviewSkeleton(): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <Skeleton>
      <View className="mt-5 h-9 w-2/3 rounded-row bg-text/10" />
      <View className="mb-5 mt-2.5 h-9 w-1/2 rounded-row bg-text/10" />
      <View className={`rounded-artwork bg-text/10 ${isShortWindow ? "h-36" : "h-60"}`} />
    </Skeleton>
  );
}
