import Ionicons from "@expo/vector-icons/Ionicons";
import type { BottomTabNavigationOptions } from "expo-router/js-tabs";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePalette } from "~/components/shared";

type TabIconName = "disc" | "list" | "people" | "qr-code" | "settings";

const tabBarHeight = 56;
/** Below this width, "Now Playing" needs a smaller font to fit a fifth of the screen. */
const narrowWindowWidth = 360;

export function getTabOptions(title: string, icon: TabIconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, focused }) => (
      <Ionicons aria-hidden name={focused ? icon : `${icon}-outline`} size={24} color={color} />
    ),
  };
}

export function useTabBarOptions(): BottomTabNavigationOptions {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return {
    headerShown: false,
    sceneStyle: { backgroundColor: palette.background },
    tabBarActiveTintColor: palette.primary,
    tabBarInactiveTintColor: palette.muted,
    tabBarLabelPosition: "below-icon",
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: {
      fontSize: width < narrowWindowWidth ? 10 : 11,
      fontWeight: "600",
      width: width / 5,
      maxWidth: width / 5,
    },
    tabBarStyle: {
      height: tabBarHeight + insets.bottom,
      paddingTop: 2,
      paddingHorizontal: 6,
      backgroundColor: palette.surface,
      borderTopWidth: 0,
    },
  };
}
