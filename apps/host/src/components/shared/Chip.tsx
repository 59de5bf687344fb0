import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

interface ChipProps {
  title: string;
  /** An `Icon`, `Emoji` or `Avatar`. */
  leading?: ReactNode;
  /** Opaque, for use on a gradient or on artwork. */
  isSolid?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  title,
  leading,
  isSolid = false,
  accessibilityLabel,
}: ChipProps): ReactElement {
  return (
    <View
      className={`min-h-[30px] shrink flex-row items-center gap-1.5 rounded-full pr-3 ${leading ? "pl-2" : "pl-3"} ${isSolid ? "bg-background" : "bg-text/10"}`}
    >
      {leading}
      <Text
        aria-label={accessibilityLabel}
        variant="caption"
        isBold
        numberOfLines={1}
        className="shrink"
      >
        {title}
      </Text>
    </View>
  );
}
