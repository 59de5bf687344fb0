import type { ComponentType, ReactElement } from "react";
import { View, type ViewStyle } from "react-native";
import Svg from "react-native-svg";

export interface Placement {
  left: number;
  top: number;
  degrees: number;
}

export function getPlacementStyle({ left, top, degrees }: Placement): ViewStyle {
  return { position: "absolute", left, top, transform: [{ rotate: `${degrees}deg` }] };
}

interface CoverTileProps extends Placement {
  Cover: ComponentType;
  size: number;
}

export function CoverTile({ Cover, size, ...placement }: CoverTileProps): ReactElement {
  const borderRadius = size * 0.16;
  const boxShadow = "0 14px 32px rgba(0, 0, 0, 0.45)";
  return (
    <View style={{ ...getPlacementStyle(placement), borderRadius, boxShadow }}>
      <View className="overflow-hidden" style={{ borderRadius }}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Cover />
        </Svg>
      </View>
    </View>
  );
}
