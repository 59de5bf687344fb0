import { palettes, themeNames } from "@aux-populi/theme";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Gradient } from "~/components/shared";
import { useIsOnline } from "~/hooks/room/useConnection";
import { useRoomSetting } from "~/hooks/room/useRoomSetting";

export function ThemePicker(): ReactElement {
  const [selectedTheme, changeTheme] = useRoomSetting("theme");
  const isOnline = useIsOnline();
  return (
    <View
      role="radiogroup"
      aria-label="Colors"
      className={`flex-row gap-0.5 ${isOnline ? "" : "opacity-50"}`}
    >
      {themeNames.map((theme) => (
        <Pressable
          key={theme}
          role="radio"
          aria-label={theme}
          aria-checked={theme === selectedTheme}
          disabled={!isOnline}
          onPress={() => changeTheme(theme)}
          className={`rounded-full border-2 p-[3px] active:opacity-70 ${theme === selectedTheme ? "border-text" : "border-transparent"}`}
        >
          <Gradient
            colors={[palettes[theme].primary, palettes[theme].secondary]}
            className="size-target rounded-full"
          />
        </Pressable>
      ))}
    </View>
  );
}
