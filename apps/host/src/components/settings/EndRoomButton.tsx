import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";

import { Button, ConfirmationSheet } from "~/components/shared";
import { useEndRoom } from "~/hooks/useEndRoom";
import { useRoomState } from "~/room/roomHooks";
import { getSetList } from "~/setList/setList";

export function EndRoomButton(): ReactElement {
  const router = useRouter();
  const roomName = useRoomState(({ room }) => room.name);
  const hasSetList = useRoomState((state) => getSetList(state).length > 0);
  const endRoom = useEndRoom();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button
        title="End Room"
        variant="danger"
        isBusy={endRoom.isPending}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmationSheet
        isVisible={isSheetVisible}
        title={`End ${roomName}?`}
        message="The music stops and the queue, votes and crew are erased for good."
        confirmTitle="End Room"
        closeTitle="Keep partying"
        onConfirm={() => {
          setIsSheetVisible(false);
          endRoom.mutate();
        }}
        onClose={() => setIsSheetVisible(false)}
      >
        {hasSetList && (
          <Button
            title="Get the set list first"
            variant="inverseOutlined"
            onPress={() => {
              setIsSheetVisible(false);
              router.push("/room/played");
            }}
          />
        )}
      </ConfirmationSheet>
    </>
  );
}
