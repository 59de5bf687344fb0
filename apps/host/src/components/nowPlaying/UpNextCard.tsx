import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { TrackBadge } from "~/components/room/TrackBadge";
import { Artwork, Icon, Text } from "~/components/shared";
import { usePlayback, useRoomState } from "~/room/roomHooks";

export function UpNextCard(): ReactElement {
  const router = useRouter();
  const track = usePlayback(({ upcomingTracks }) => upcomingTracks[0]);
  const isBattleOpen = useRoomState(({ battle }) => battle?.status === "open");
  const isBattleLeader = isBattleOpen && track?.status === "battling";

  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(track ? "/room/queue" : "/room/search")}
      className="flex-row items-center gap-3 rounded-input bg-surface py-2 pl-2 pr-4 active:opacity-70"
    >
      {track ? (
        <Artwork catalogId={track.catalogId} size={40} radius={10} />
      ) : (
        <View className="size-10 items-center justify-center rounded-[10px] bg-text/10">
          <Icon name="add" />
        </View>
      )}
      <View className="flex-1">
        <Text variant="label" tone="muted" numberOfLines={1}>
          {isBattleLeader ? "Leading the battle" : "Up next"}
        </Text>
        <Text variant="detail" isBold numberOfLines={1} className="text-left">
          {track?.title ?? "Nothing yet. Add a song?"}
        </Text>
      </View>
      {track && <TrackBadge track={track} />}
    </Pressable>
  );
}
