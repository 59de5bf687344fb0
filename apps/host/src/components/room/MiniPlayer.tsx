import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Artwork, Text } from "~/components/shared";
import { usePlayback } from "~/room/roomHooks";

import { PlayPauseButton, SkipButton } from "./PlaybackButtons";
import { playbackProblemMessages } from "./playbackMessages";

export function MiniPlayer(): ReactElement | null {
  const router = useRouter();
  const track = usePlayback((state) => state.track);
  const problem = usePlayback((state) => state.problem);
  if (!track) return null;

  const subtitle = problem ? playbackProblemMessages[problem] : track.artist;
  return (
    <View className="mx-2.5 mb-2 mt-1 flex-row items-center rounded-input bg-text/15 pr-1">
      <Pressable
        role="button"
        aria-label={`Now playing: ${track.title}, ${subtitle}`}
        onPress={() => router.navigate("/room")}
        className="flex-1 flex-row items-center gap-3 p-2 active:opacity-60"
      >
        <Artwork catalogId={track.catalogId} size={42} radius={10} />
        <View className="flex-1">
          <Text
            variant="detail"
            isBold
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="text-left"
          >
            {track.title}
          </Text>
          <Text
            variant="caption"
            tone={problem ? "secondary" : "muted"}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="text-left"
          >
            {subtitle}
          </Text>
        </View>
      </Pressable>
      <PlayPauseButton variant="plain" />
      <SkipButton variant="plain" trackId={track.id} />
    </View>
  );
}
