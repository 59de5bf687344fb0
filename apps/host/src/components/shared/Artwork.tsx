import { radii } from "@aux-populi/theme";
import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Gradient } from "./Gradient";
import { Icon } from "./Icon";

interface ArtworkProps {
  /** If it is absent, empty or fails to load, a gradient tile is shown. */
  uri: string | undefined;
  size: number;
  radius?: number;
}

export function Artwork({ uri, size, radius = radii.row }: ArtworkProps): ReactElement {
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View
      aria-hidden
      className="overflow-hidden bg-text/10"
      style={{ width: size, height: size, borderRadius: radius }}
    >
      {uri && uri !== failedUri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          onError={() => setFailedUri(uri)}
          style={{ width: size, height: size }}
        />
      ) : (
        <Gradient className="flex-1 items-center justify-center">
          <Icon name="musical-notes" size={Math.round(size * 0.42)} tone="background" />
        </Gradient>
      )}
    </View>
  );
}
