import { getRequesterName, getTrack } from "@aux-populi/room-client";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";

import { TrackBadge } from "~/components/room/TrackBadge";
import { SongRow, Text } from "~/components/shared";
import { useIsOnline } from "~/hooks/room/useConnection";
import type { TrackRemoval } from "~/hooks/room/useRemoveTrack";
import { useRoomState } from "~/room/roomHooks";

import { SwipeableRow } from "./SwipeableRow";

const accessibilityActions = [
  { name: "remove", label: "Remove" },
  { name: "block", label: "Remove and block" },
];

interface QueueRowProps {
  trackId: string;
  isUpNext: boolean;
  isSwiped: boolean;
  onSwipeChange: (trackId: string, isSwiped: boolean) => void;
  onSelect: (trackId: string) => void;
  onRemove: (removal: TrackRemoval) => void;
}

/** Selects its own track, so that a vote re-renders this row and not the list. */
export const QueueRow = memo(function QueueRow({
  trackId,
  isUpNext,
  isSwiped,
  onSwipeChange,
  onSelect,
  onRemove,
}: QueueRowProps): ReactElement | null {
  const track = useRoomState((state) => getTrack(state, trackId));
  const requesterName = useRoomState((state) => track && getRequesterName(state, track));
  const isOnline = useIsOnline();
  if (!track) return null;

  const removeTrack = (shouldBlock: boolean): void => {
    onSwipeChange(trackId, false);
    onRemove({ trackId, shouldBlock });
  };
  return (
    <SwipeableRow
      trackId={trackId}
      isOpen={isSwiped}
      isEnabled={isOnline}
      onOpenChange={(isOpen) => onSwipeChange(trackId, isOpen)}
      onRemove={removeTrack}
    >
      <View className="bg-background">
        <Pressable
          testID="queue-row"
          role="button"
          accessibilityActions={accessibilityActions}
          onAccessibilityAction={({ nativeEvent }) =>
            removeTrack(nativeEvent.actionName === "block")
          }
          onPress={() => {
            if (!isSwiped) onSelect(trackId);
          }}
          className={`py-[7px] active:opacity-60 ${isUpNext ? "mx-2 my-1.5 gap-1.5 rounded-card border-2 border-primary bg-surface px-2.5 pb-2.5" : "px-gutter"}`}
        >
          {isUpNext && (
            <Text variant="label" tone="primary" className="pl-0.5">
              Up next
            </Text>
          )}
          <SongRow
            catalogId={track.catalogId}
            title={track.title}
            subtitle={`${track.artist} · ${requesterName}`}
            trailing={<TrackBadge track={track} />}
          />
        </Pressable>
      </View>
    </SwipeableRow>
  );
});
