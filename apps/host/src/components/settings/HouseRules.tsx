import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { useHasExplicitMarks } from "~/hooks/room/useLibraryQueries";
import { useRoomState } from "~/room/roomHooks";

import { DurationSetting } from "./DurationSetting";
import { FallbackSourceSetting } from "./FallbackSourceSetting";
import { LinkRow, SettingGroup } from "./SettingRow";
import { SwitchSetting } from "./SwitchSetting";

export function HouseRules(): ReactElement {
  const router = useRouter();
  const isFallbackEnabled = useRoomState(({ room }) => room.settings.isFallbackEnabled);
  const blockedSongCount = useRoomState(({ blockedSongs }) => blockedSongs.length);
  const hasExplicitMarks = useHasExplicitMarks();

  return (
    <>
      <SettingGroup>
        <SwitchSetting
          name="isFallbackEnabled"
          title="Keep the music going"
          description="When the queue runs out"
        />
        {isFallbackEnabled && <FallbackSourceSetting />}
      </SettingGroup>
      <SettingGroup>
        <SwitchSetting
          name="isExplicitBlocked"
          title="Block explicit songs"
          description={
            hasExplicitMarks
              ? "Keeps it family friendly"
              : "Your library doesn't mark explicit songs, so this blocks nothing"
          }
        />
        <DurationSetting
          name="maxDurationMs"
          title="Longest song"
          description="Keeps the epics out"
          sheetMessage="Guests can't request anything longer."
          minuteOptions={[4, 5, 7, 10, 15]}
        />
        <DurationSetting
          name="repeatCooldownMs"
          title="Repeat cooldown"
          description="No instant replays"
          sheetMessage="How long until a played song can be requested again."
          minuteOptions={[30, 60, 120, 240, 1440]}
        />
        <LinkRow
          title="Blocked songs"
          description="Your do-not-play list"
          value={blockedSongCount > 0 ? String(blockedSongCount) : "None"}
          onPress={() => router.push("/room/blocked")}
        />
      </SettingGroup>
      <SettingGroup>
        <SwitchSetting
          name="areRequestsPaused"
          title="Pause requests"
          description="The queue plays on"
        />
        <SwitchSetting name="isLocked" title="Lock the room" description="Nobody new can join" />
      </SettingGroup>
    </>
  );
}
