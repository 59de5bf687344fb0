import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "~/components/shared";
import { useOpenRoomState } from "~/room/roomHooks";
import { getSetList } from "~/setList/setList";

/** A button for each sheet that can end the room, which erases its set list. */
export function SetListOffer({ onAccept }: { onAccept: () => void }): ReactElement | null {
  const router = useRouter();
  const hasSetList = useOpenRoomState((state) => getSetList(state).length > 0);
  if (!hasSetList) return null;
  return (
    <Button
      title="Get the set list first"
      variant="inverseOutlined"
      onPress={() => {
        onAccept();
        router.push("/room/played");
      }}
    />
  );
}
