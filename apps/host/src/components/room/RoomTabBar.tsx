import { BottomTabBar, type BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";

import { MiniPlayer } from "./MiniPlayer";

/** The tab bar, under a mini player on every tab but Now Playing. */
export function RoomTabBar(props: BottomTabBarProps): ReactElement {
  const isNowPlayingTab = props.state.routes[props.state.index]?.name === "index";
  return (
    <View className="bg-background">
      {!isNowPlayingTab && <MiniPlayer />}
      <BottomTabBar {...props} />
    </View>
  );
}
