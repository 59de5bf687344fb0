import type { ReactElement } from "react";

import { useRoomState } from "../../hooks/useRoomClient";
import { BattlePanel } from "../battle/BattlePanel";
import { QueuePanel } from "../queue/QueuePanel";
import { Tabs } from "../shared/Tabs";
import { CrewPanel } from "./CrewPanel";
import { PlayedPanel } from "./PlayedPanel";

export function RoomTabs(): ReactElement {
  const mode = useRoomState(({ room }) => room.mode);
  return (
    <Tabs
      label="Room"
      tabs={[
        mode === "battle"
          ? { title: "Battle", panel: <BattlePanel /> }
          : { title: "Up next", panel: <QueuePanel key={mode} /> },
        { title: "Crew", panel: <CrewPanel /> },
        { title: "Played", panel: <PlayedPanel /> },
      ]}
    />
  );
}
