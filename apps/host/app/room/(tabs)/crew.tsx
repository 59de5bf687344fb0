import type { Guest } from "@aux-populi/api";
import { type ReactElement, useState } from "react";

import { CrewHeader } from "~/components/crew/CrewHeader";
import { CrewList } from "~/components/crew/CrewList";
import { KickSheet } from "~/components/crew/KickSheet";
import { RoomScreen } from "~/components/room/RoomScreen";

export default function CrewScreen(): ReactElement {
  const [guestToKick, setGuestToKick] = useState<Guest | null>(null);
  return (
    <RoomScreen header={<CrewHeader />} isScrollable={false}>
      <CrewList onKick={setGuestToKick} />
      <KickSheet guest={guestToKick} onClose={() => setGuestToKick(null)} />
    </RoomScreen>
  );
}
