import type { ReactElement } from "react";
import { Text } from "react-native";

interface EmojiProps {
  symbol: string;
  size?: number;
}

/** Decorative: hidden from screen readers, and not scaled with the system font. */
export function Emoji({ symbol, size = 28 }: EmojiProps): ReactElement {
  return (
    <Text aria-hidden allowFontScaling={false} style={{ fontSize: size, lineHeight: size * 1.25 }}>
      {symbol}
    </Text>
  );
}
