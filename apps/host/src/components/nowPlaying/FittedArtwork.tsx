import { radii } from "@aux-populi/theme";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Artwork } from "~/components/shared";

const maxSize = 420;

/** The largest cover that fits the height which the rest of the screen leaves free. */
export function FittedArtwork({ catalogId }: { catalogId: string }): ReactElement {
  const [size, setSize] = useState(0);
  return (
    <View
      className="min-h-[96px] grow"
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.floor(Math.min(layout.width, layout.height, maxSize)))
      }
    >
      {/* Absolute, so that the cover does not feed back into the measured height. */}
      <View className="absolute inset-0 items-center justify-center">
        {size > 0 && (
          <Artwork catalogId={catalogId} size={size} radius={Math.min(radii.artwork, size / 7)} />
        )}
      </View>
    </View>
  );
}
