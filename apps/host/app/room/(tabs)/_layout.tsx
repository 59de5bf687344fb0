import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { BattleReveal } from "~/components/room/BattleReveal";
import { RoomTabBar } from "~/components/room/RoomTabBar";
import { getTabOptions, useTabBarOptions } from "~/components/room/tabOptions";

export default function DashboardLayout(): ReactElement {
  return (
    <>
      <Tabs screenOptions={useTabBarOptions()} tabBar={(props) => <RoomTabBar {...props} />}>
        <Tabs.Screen name="index" options={getTabOptions("Now Playing", "disc")} />
        <Tabs.Screen name="queue" options={getTabOptions("Queue", "list")} />
        <Tabs.Screen name="crew" options={getTabOptions("Crew", "people")} />
        <Tabs.Screen name="share" options={getTabOptions("Share", "qr-code")} />
        <Tabs.Screen name="settings" options={getTabOptions("Settings", "settings")} />
      </Tabs>
      <BattleReveal />
    </>
  );
}
