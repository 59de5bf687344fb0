import { getTrack } from "@aux-populi/room-client";
import type { ReactElement } from "react";

import { Button, Sheet } from "~/components/shared";
import { useIsOnline } from "~/hooks/room/useConnection";
import type { TrackRemoval } from "~/hooks/room/useRemoveTrack";
import { useRoomState } from "~/room/roomHooks";

interface RemoveTrackSheetProps {
  trackId: string | null;
  onRemove: (removal: TrackRemoval) => void;
  onClose: () => void;
}

export function RemoveTrackSheet({
  trackId,
  onRemove,
  onClose,
}: RemoveTrackSheetProps): ReactElement | null {
  const track = useRoomState((state) => getTrack(state, trackId));
  const isOnline = useIsOnline();
  if (track?.status !== "queued" && track?.status !== "battling") return null;

  const removeTrack = (shouldBlock: boolean): void => {
    onClose();
    onRemove({ trackId: track.id, shouldBlock });
  };
  const consequence =
    track.status === "battling"
      ? "Removing it takes it out of the battle, and the votes reset."
      : "Remove it, or also block it for the rest of the party.";

  return (
    <Sheet
      isVisible
      title={track.title}
      message={isOnline ? consequence : "You can remove songs once you're back online."}
      closeTitle="Keep it"
      onClose={onClose}
    >
      <Button
        title="Remove"
        variant="inverse"
        isDisabled={!isOnline}
        onPress={() => removeTrack(false)}
      />
      <Button
        title="Remove and block"
        variant="inverseOutlined"
        isDisabled={!isOnline}
        onPress={() => removeTrack(true)}
      />
    </Sheet>
  );
}
