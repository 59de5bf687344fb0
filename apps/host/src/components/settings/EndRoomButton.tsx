import { type ReactElement, useState } from "react";

import { SetListOffer } from "~/components/setList/SetListOffer";
import { Button, ConfirmationSheet } from "~/components/shared";
import { useEndRoom } from "~/hooks/useEndRoom";
import { useRoomState } from "~/room/roomHooks";

export function EndRoomButton(): ReactElement {
  const roomName = useRoomState(({ room }) => room.name);
  const endRoom = useEndRoom();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);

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
          closeSheet();
          endRoom.mutate();
        }}
        onClose={closeSheet}
      >
        <SetListOffer onAccept={closeSheet} />
      </ConfirmationSheet>
    </>
  );
}
