import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { Text } from "./Text";
import type { Tone } from "./tone";

export interface Action {
  title: string;
  onPress: () => void;
}

/** The underlined button at the end of a banner or toast. */
export function InlineAction({ title, onPress, tone }: Action & { tone: Tone }): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-target min-w-target items-center justify-center active:opacity-60"
    >
      <Text variant="detail" tone={tone} isBold className="underline">
        {title}
      </Text>
    </Pressable>
  );
}
