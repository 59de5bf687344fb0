import type { Track } from "@aux-populi/api";
import { sizes } from "@aux-populi/theme";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Chip, SongRow, Text } from "~/components/shared";

const contentStyle = { paddingHorizontal: sizes.gutter, paddingBottom: 8 };

export function PlayedList({ tracks }: { tracks: Track[] }): ReactElement {
  return (
    <FlashList
      data={tracks}
      keyExtractor={(track) => track.id}
      contentContainerStyle={contentStyle}
      indicatorStyle="white"
      renderItem={({ item: track, index }) => (
        <View testID="played-row" accessible className="flex-row items-center gap-2 py-[7px]">
          <Text variant="action" tone="muted" className="min-w-6">
            {index + 1}
          </Text>
          <SongRow
            catalogId={track.catalogId}
            title={track.title}
            subtitle={track.artist}
            artworkSize={48}
            className="flex-1"
            trailing={track.status === "playing" && <Chip title="Now" />}
          />
        </View>
      )}
    />
  );
}
