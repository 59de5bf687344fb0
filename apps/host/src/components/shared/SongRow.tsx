import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Artwork } from "./Artwork";
import { Text } from "./Text";

interface SongRowProps {
  title: string;
  subtitle: string;
  catalogId: string;
  artworkSize?: number;
  isExplicit?: boolean;
  trailing?: ReactNode;
  className?: string;
}

export function SongRow({
  title,
  subtitle,
  catalogId,
  artworkSize = 58,
  isExplicit = false,
  trailing,
  className = "",
}: SongRowProps): ReactElement {
  return (
    <View className={`flex-row items-center gap-3 ${className}`}>
      <Artwork catalogId={catalogId} size={artworkSize} />
      <View className="flex-1 gap-0.5">
        <Text testID="track-title" isBold numberOfLines={1} className="text-left">
          {title}
        </Text>
        <View className="flex-row items-center gap-1.5">
          {isExplicit && (
            <View className="rounded bg-muted px-1">
              <Text aria-label="Explicit" variant="caption" tone="background" isBold>
                E
              </Text>
            </View>
          )}
          <Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
            {subtitle}
          </Text>
        </View>
      </View>
      {trailing}
    </View>
  );
}
