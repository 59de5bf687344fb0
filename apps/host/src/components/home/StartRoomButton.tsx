import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";

import { Button, ConfirmationSheet } from "~/components/shared";
import { useEndRoom } from "~/hooks/useEndRoom";
import { useIsRoomOpen } from "~/hooks/useIsRoomOpen";

export function StartRoomButton(): ReactElement {
  const router = useRouter();
  const isRoomOpen = useIsRoomOpen();
  const endRoom = useEndRoom();
  const [isChoosing, setIsChoosing] = useState(false);
  const closeSheet = (): void => setIsChoosing(false);
  const openCreateRoom = (): void => router.navigate("/create-room");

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
        <Button
          title="End it and start over"
          variant="inverseText"
          isBusy={endRoom.isPending}
          onPress={() =>
            endRoom.mutate(undefined, { onSuccess: openCreateRoom, onSettled: closeSheet })
          }
        />
      </ConfirmationSheet>
    </>
  );
}
