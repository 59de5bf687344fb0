import type { ReactElement } from "react";

import { RoomScreen } from "~/components/room/RoomScreen";
import { EndRoomButton } from "~/components/settings/EndRoomButton";
import { HouseRules } from "~/components/settings/HouseRules";
import { ModePicker } from "~/components/settings/ModePicker";
import { SetListLink } from "~/components/settings/SetListLink";
import { ThemePicker } from "~/components/settings/ThemePicker";
import { Header, Section } from "~/components/shared";

export default function SettingsScreen(): ReactElement {
  return (
    <RoomScreen header={<Header title="Settings" />} contentClassName="gap-5">
      <Section title="Mode">
        <ModePicker />
      </Section>
      <Section title="House rules">
        <HouseRules />
      </Section>
      <Section title="Colors">
        <ThemePicker />
      </Section>
      <Section title="Set list">
        <SetListLink />
      </Section>
      <EndRoomButton />
    </RoomScreen>
  );
}
