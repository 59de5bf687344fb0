import { formatCount } from "@aux-populi/room-client";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button, EmptyState } from "~/components/shared";
import { useIsPlaybackDevice } from "~/hooks/room/useIsPlaybackDevice";
import { usePlayback, useRoomActions } from "~/room/roomHooks";

export function IdlePlayer(): ReactElement {
  const router = useRouter();
  const { play, pause } = useRoomActions();
  const isPaused = usePlayback((state) => state.isPaused);
  const isPlaybackDevice = useIsPlaybackDevice();
  const waitingCount = usePlayback(({ upcomingTracks }) => upcomingTracks.length);
  const openSearch = (): void => router.push("/room/search");

  if (isPaused) {
    const waitingText = waitingCount > 0 ? ` ${formatCount(waitingCount, "song")} so far.` : "";
    return (
      <EmptyState
        emoji="⏳"
        title="The music is on hold."
        message={`Requests pile up until you press Play.${waitingText}`}
      >
        <Button title="Play" icon="play" isDisabled={!isPlaybackDevice} onPress={play} />
        <Button title="Add a song" variant="text" onPress={openSearch} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      emoji="🎧"
      title="It's awfully quiet."
      message="Add a seed song or wait for requests."
    >
      <Button title="Add a song" onPress={openSearch} />
      <View className="flex-row gap-2.5">
        <Button
          title="Invite"
          icon="qr-code-outline"
          variant="tonal"
          isCompact
          className="flex-1"
          onPress={() => router.navigate("/room/share")}
        />
        <Button
          title="Pause"
          icon="pause"
          variant="tonal"
          isCompact
          className="flex-1"
          isDisabled={!isPlaybackDevice}
          onPress={pause}
        />
      </View>
    </EmptyState>
  );
}
