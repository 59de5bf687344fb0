import type { SettingsPayload } from "@aux-populi/api";
import type { RoomState } from "@aux-populi/room-client";

import { playHaptic } from "~/components/shared";
import { useRoomActions, useRoomState } from "~/room/roomHooks";

import { useRoomMutation } from "./useRoomMutation";

type Settings = Required<SettingsPayload>;

function getSettings({ room }: RoomState): Settings {
  return { ...room.settings, theme: room.theme };
}

/** Returns a setting and its setter. A new value shows at once, and reverts if it is rejected. */
export function useRoomSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { sendCommand } = useRoomActions();
  const storedValue = useRoomState((state) => getSettings(state)[name]);
  const mutation = useRoomMutation("Couldn't save that setting.", (value: Settings[Name]) => {
    playHaptic("selection");
    return sendCommand("settings", { [name]: value });
  });
  return [mutation.isPending ? mutation.variables : storedValue, mutation.mutate];
}
