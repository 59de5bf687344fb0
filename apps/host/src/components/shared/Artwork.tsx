import type { ArtworkSize } from "@aux-populi/api";
import { radii } from "@aux-populi/theme";
import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { queryKeys } from "~/api/queryKeys";
import { useServices } from "~/providers/ServicesProvider";

import { Gradient } from "./Gradient";
import { Icon } from "./Icon";

const smallArtworkMaxSize = 80;

interface ArtworkProps {
  catalogId: string;
  size: number;
  radius?: number;
}

/** A song's cover from the music service, or a gradient tile if it has none or fails to load. */
export function Artwork({ catalogId, size, radius = radii.row }: ArtworkProps): ReactElement {
  const { music } = useServices();
  const artworkSize: ArtworkSize = size > smallArtworkMaxSize ? "large" : "small";
  const { data: source, isError } = useQuery({
    queryKey: [...queryKeys.library, "artwork", catalogId, artworkSize],
    queryFn: () => music.getArtworkSource(catalogId, artworkSize),
    staleTime: Infinity,
  });
  // An id instead of a flag, because lists reuse this component for other songs.
  const [failedCatalogId, setFailedCatalogId] = useState<string>();
  const isMissing = source === null || isError || failedCatalogId === catalogId;

  return (
    <View
      aria-hidden
      className="overflow-hidden bg-text/10"
      style={{ width: size, height: size, borderRadius: radius }}
    >
      {isMissing ? (
        <Gradient className="flex-1 items-center justify-center">
          <Icon name="musical-notes" size={Math.round(size * 0.42)} tone="background" />
        </Gradient>
      ) : (
        <Image
          source={source}
          recyclingKey={catalogId}
          onError={() => setFailedCatalogId(catalogId)}
          style={{ width: size, height: size }}
        />
      )}
    </View>
  );
}
