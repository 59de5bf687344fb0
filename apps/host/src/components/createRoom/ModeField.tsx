import type { Mode } from "@aux-populi/api";
import { modeLabels, modes } from "@aux-populi/room-client";
import type { ReactElement } from "react";
import { View } from "react-native";

import { CardRow, playHaptic, Section } from "~/components/shared";

interface ModeFieldProps {
  mode: Mode;
  onChange: (mode: Mode) => void;
}

export function ModeField({ mode: selectedMode, onChange }: ModeFieldProps): ReactElement {
  return (
    <Section title="Who picks what's next?">
      <View role="radiogroup" aria-label="Mode" className="gap-2">
        {modes.map((mode) => (
          <CardRow
            key={mode}
            emoji={modeLabels[mode].emoji}
            title={modeLabels[mode].name}
            subtitle={modeLabels[mode].description}
            isSelected={mode === selectedMode}
            onPress={() => {
              playHaptic("selection");
              onChange(mode);
            }}
          />
        ))}
      </View>
    </Section>
  );
}
