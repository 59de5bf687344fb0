import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";

import { SetListOffer } from "~/components/setList/SetListOffer";
import { Button, ConfirmationSheet } from "~/components/shared";
import { useEndRoom } from "~/hooks/useEndRoom";
import { useIsRoomOpen } from "~/hooks/useIsRoomOpen";

export function StartRoomButton(): ReactElement {
  const router = useRouter();
  const isRoomOpen = useIsRoomOpen();
  const [isChoosing, setIsChoosing] = useState(false);
  const closeSheet = (): void => setIsChoosing(false);
  const openCreateRoom = (): void => router.navigate("/create-room");
  const endRoom = useEndRoom(openCreateRoom);

  return (
    <>
      <Button
        title="Start Room"
        icon="add"
        variant={isRoomOpen ? "outlined" : "filled"}
        onPress={isRoomOpen ? () => setIsChoosing(true) : openCreateRoom}
      />
      <ConfirmationSheet
        isVisible={isChoosing}
        title="You have a room running."
        message="You can host one room at a time. Ending it erases its guests and queue."
        confirmTitle="Open my room"
        onConfirm={() => {
          closeSheet();
          router.navigate("/room");
        }}
        onClose={closeSheet}
      >
        <SetListOffer onAccept={closeSheet} />
        <Button
          title="End it and start over"
          variant="inverseText"
          isBusy={endRoom.isPending}
          onPress={() => endRoom.mutate(undefined, { onSettled: closeSheet })}
        />
      </ConfirmationSheet>
    </>
  );
}
