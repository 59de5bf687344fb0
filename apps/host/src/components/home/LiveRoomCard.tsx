import type { Room } from "@aux-populi/api";
import { getActiveGuests, modeLabels } from "@aux-populi/room-client";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Chip, Gradient, Icon, SongRow, Text, useIsShortWindow } from "~/components/shared";
import { useIsReconnecting } from "~/hooks/room/useConnection";
import { useOpenRoomState, usePlayback } from "~/room/roomHooks";

import { ExpiryCountdown } from "./ExpiryCountdown";

export function LiveRoomCard({ room }: { room: Room }): ReactElement {
  const router = useRouter();
  const isShortWindow = useIsShortWindow();
  const guestCount = useOpenRoomState((state) => getActiveGuests(state).length);
  const isOffline = useIsReconnecting();

  return (
    <Pressable
      role="button"
      accessibilityHint="Opens the room"
      onPress={() => router.navigate("/room")}
      className="active:opacity-80"
    >
      <Gradient
        className={`overflow-hidden rounded-artwork ${isShortWindow ? "gap-2.5 p-3.5" : "gap-5 p-5"}`}
      >
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Chip isSolid title={isOffline ? "Offline" : "● Live"} />
          <ExpiryCountdown />
        </View>
        <View className="gap-1">
          <Text
            variant={isShortWindow ? "heading" : "title"}
            tone="background"
            className="text-left"
          >
            {room.name}
          </Text>
          <Text variant="detail" tone="background" isBold>
            {room.code} · {modeLabels[room.mode].name} · {guestCount} / {room.cap} guests
          </Text>
        </View>
        <CurrentSongRow />
      </Gradient>
    </Pressable>
  );
}

function CurrentSongRow(): ReactElement {
  const track = usePlayback((state) => state.track);
  return (
    <View className="min-h-16 flex-row items-center gap-2 rounded-input bg-background p-2 pr-3">
      {track ? (
        <SongRow
          catalogId={track.catalogId}
          title={track.title}
          subtitle={track.artist}
          artworkSize={48}
          className="flex-1"
        />
      ) : (
        <View className="flex-1 gap-0.5 pl-2.5">
          <Text isBold>Nothing playing</Text>
          <Text variant="caption" tone="muted">
            Add a song or wait for requests.
          </Text>
        </View>
      )}
      <Icon name="chevron-forward" size={18} />
    </View>
  );
}
