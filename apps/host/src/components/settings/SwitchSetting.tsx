import type { ReactElement } from "react";

import { useIsOnline } from "~/hooks/room/useConnection";
import { useRoomSetting } from "~/hooks/room/useRoomSetting";

import { SwitchRow } from "./SettingRow";

interface SwitchSettingProps {
  name: "isFallbackEnabled" | "isExplicitBlocked" | "isLocked" | "areRequestsPaused";
  title: string;
  description: string;
}

export function SwitchSetting({ name, ...label }: SwitchSettingProps): ReactElement {
  const [isOn, setIsOn] = useRoomSetting(name);
  return <SwitchRow {...label} isOn={isOn} isDisabled={!useIsOnline()} onChange={setIsOn} />;
}
