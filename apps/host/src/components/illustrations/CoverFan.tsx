import type { ReactElement } from "react";
import { View } from "react-native";

import { RingsCover, SunsetCover, WavesCover } from "./covers";
import { CoverTile } from "./CoverTile";

/** Three covers, with the one of `coverSize` points in front. */
export function CoverFan({ coverSize }: { coverSize: number }): ReactElement {
  const rearSize = coverSize * 0.76;
  const rearTop = coverSize * 0.2;
  const width = coverSize * 1.8;
  return (
    <View aria-hidden style={{ width, height: coverSize * 1.18 }}>
      <CoverTile Cover={RingsCover} size={rearSize} left={0} top={rearTop} degrees={-13} />
      <CoverTile
        Cover={WavesCover}
        size={rearSize}
        left={width - rearSize}
        top={rearTop}
        degrees={13}
      />
      <CoverTile
        Cover={SunsetCover}
        size={coverSize}
        left={(width - coverSize) / 2}
        top={0}
        degrees={0}
      />
    </View>
  );
}
