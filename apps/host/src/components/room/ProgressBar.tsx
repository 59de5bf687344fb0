import type { ReactElement } from "react";
import { View } from "react-native";

import { Gradient } from "~/components/shared";

/** Decorative: the caller shows the same value as text. `fraction` is between 0 and 1. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-text/15">
      <Gradient
        className="h-full rounded-full"
        style={{ width: `${Math.min(fraction, 1) * 100}%` }}
      />
    </View>
  );
}
