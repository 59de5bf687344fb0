import type { Track } from "@aux-populi/api";
import { getRequesterName, hostRequesterId, isolateText } from "@aux-populi/room-client";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Avatar } from "~/components/room/Avatar";
import { Chip, Text, useIsShortWindow } from "~/components/shared";
import { useRoomState } from "~/room/roomHooks";

export function TrackDetails({ track }: { track: Track }): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <View className="gap-1">
      <Text
        testID="now-playing-title"
        role="heading"
        variant={isShortWindow ? "action" : "heading"}
        numberOfLines={2}
        className="text-left"
      >
        {track.title}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-1.5">
        <Text
          variant={isShortWindow ? "detail" : "body"}
          tone="muted"
          numberOfLines={1}
          className="max-w-full text-left"
        >
          {track.artist}
        </Text>
        <View className="max-w-full flex-row">
          <RequesterChip track={track} />
        </View>
      </View>
    </View>
  );
}

function RequesterChip({ track }: { track: Track }): ReactElement {
  const name = useRoomState((state) => getRequesterName(state, track));
  const guest = useRoomState(({ guests }) => guests[track.requestedBy]);

  if (track.isFallback) return <Chip title="Auto pick" />;
  if (track.requestedBy === hostRequesterId) return <Chip title="Host pick" />;
  return (
    <Chip
      title={`${isolateText(name)}'s request`}
      leading={guest && guest.status !== "kicked" && <Avatar guest={guest} size={20} />}
    />
  );
}
