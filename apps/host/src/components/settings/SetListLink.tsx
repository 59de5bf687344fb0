import { formatCount } from "@aux-populi/room-client";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { CardRow } from "~/components/shared";
import { useRoomState } from "~/room/roomHooks";
import { getSetList } from "~/setList/setList";

export function SetListLink(): ReactElement {
  const router = useRouter();
  const trackCount = useRoomState((state) => getSetList(state).length);
  return (
    <CardRow
      emoji="📜"
      title="Played"
      subtitle={
        trackCount > 0 ? `${formatCount(trackCount, "song")} to share or save` : "Nothing yet"
      }
      onPress={() => router.push("/room/played")}
    />
  );
}
