import { modeLabels, modes } from "@aux-populi/room-client";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { PendingModeNotice } from "~/components/room/PendingModeNotice";
import { Text } from "~/components/shared";
import { useIsOnline } from "~/hooks/room/useConnection";
import { useModeChange } from "~/hooks/room/useModeChange";
import { useRoomState } from "~/room/roomHooks";

export function ModePicker(): ReactElement {
  const [selectedMode, changeMode] = useModeChange();
  const hasPendingMode = useRoomState(({ room }) => room.pendingMode !== undefined);
  const isOnline = useIsOnline();

  return (
    <>
      <View
        role="radiogroup"
        aria-label="Mode"
        className={`flex-row rounded-[26px] bg-surface p-1 ${isOnline ? "" : "opacity-50"}`}
      >
        {modes.map((mode) => (
          <Pressable
            key={mode}
            role="radio"
            aria-checked={mode === selectedMode}
            disabled={!isOnline}
            onPress={() => changeMode(mode)}
            className={`min-h-target flex-1 items-center justify-center rounded-full active:opacity-70 ${mode === selectedMode ? "bg-text" : ""}`}
          >
            <Text
              variant="detail"
              tone={mode === selectedMode ? "background" : "muted"}
              isBold
              maxFontSizeMultiplier={1.4}
            >
              {modeLabels[mode].name}
            </Text>
          </Pressable>
        ))}
      </View>
      {hasPendingMode ? (
        <PendingModeNotice />
      ) : (
        <Text variant="caption" tone="muted">
          {modeLabels[selectedMode].description}
        </Text>
      )}
    </>
  );
}
