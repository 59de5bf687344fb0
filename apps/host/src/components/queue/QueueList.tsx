import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { type ReactElement, useCallback, useState } from "react";

import { useHasBattle } from "~/hooks/room/useHasBattle";
import { useListTouch } from "~/hooks/room/useListTouch";
import { useQueueOrder } from "~/hooks/room/useQueueOrder";
import type { TrackRemoval } from "~/hooks/room/useRemoveTrack";
import { usePlayback } from "~/room/roomHooks";

import { EmptyQueue } from "./EmptyQueue";
import { QueueIntro } from "./QueueIntro";
import { QueueRow } from "./QueueRow";
import { RankTransition } from "./RankTransition";

/** Lets the last row scroll clear of the floating button. */
const contentStyle = { paddingBottom: 88 };
// FlashList would otherwise follow the first visible row when a vote moves it.
const scrollAnchoring = { disabled: true };

interface QueueListProps {
  onSelectTrack: (trackId: string) => void;
  onRemoveTrack: (removal: TrackRemoval) => void;
}

export function QueueList({ onSelectTrack, onRemoveTrack }: QueueListProps): ReactElement {
  const [swipedTrackId, setSwipedTrackId] = useState<string | null>(null);
  const closeSwipedRow = useCallback(() => setSwipedTrackId(null), []);
  const changeSwipedRow = useCallback((trackId: string, isSwiped: boolean) => {
    setSwipedTrackId((currentId) => {
      if (isSwiped) return trackId;
      return currentId === trackId ? null : currentId;
    });
  }, []);

  const { isTouched, touchHandlers } = useListTouch(closeSwipedRow);
  const isSwiped = usePlayback(({ upcomingTracks }) =>
    upcomingTracks.some(({ id, status }) => id === swipedTrackId && status === "queued"),
  );
  const trackIds = useQueueOrder(isTouched || isSwiped);
  const hasBattle = useHasBattle();
  const isFirstRowNext = usePlayback(
    ({ upcomingTracks }) => !hasBattle || upcomingTracks[0]?.status === "queued",
  );

  const renderRow: ListRenderItem<string> = ({ item: trackId, index }) => (
    <RankTransition trackId={trackId} index={index}>
      <QueueRow
        trackId={trackId}
        isUpNext={isFirstRowNext && index === 0}
        isSwiped={trackId === swipedTrackId}
        onSwipeChange={changeSwipedRow}
        onSelect={onSelectTrack}
        onRemove={onRemoveTrack}
      />
    </RankTransition>
  );

  return (
    <FlashList
      testID="queue-list"
      data={trackIds}
      keyExtractor={(trackId) => trackId}
      renderItem={renderRow}
      ListHeaderComponent={
        <QueueIntro hasRows={trackIds.length > 0} onSelectTrack={onSelectTrack} />
      }
      ListEmptyComponent={EmptyQueue}
      maintainVisibleContentPosition={scrollAnchoring}
      contentContainerStyle={contentStyle}
      indicatorStyle="white"
      {...touchHandlers}
    />
  );
}
