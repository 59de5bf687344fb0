import type { ThemeName } from "@aux-populi/api";
import { defaultThemeName, getThemeVariables, type Palette, palettes } from "@aux-populi/theme";
import { vars } from "nativewind";
import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from "react";
import { View } from "react-native";

const ThemeNameContext = createContext<ThemeName>(defaultThemeName);

interface ThemeProviderProps {
  themeName?: ThemeName;
  children: ReactNode;
}

/** Sets the color classes and `usePalette` for its subtree. The innermost provider applies. */
export function ThemeProvider({
  themeName = defaultThemeName,
  children,
}: ThemeProviderProps): ReactElement {
  const variables = useMemo(() => vars(getThemeVariables(themeName)), [themeName]);
  return (
    <ThemeNameContext value={themeName}>
      <View className="flex-1" style={variables}>
        {children}
      </View>
    </ThemeNameContext>
  );
}

export function useThemeName(): ThemeName {
  return useContext(ThemeNameContext);
}

/** Returns the theme's colors, for props that do not accept a class. */
export function usePalette(): Palette {
  return palettes[useThemeName()];
}
