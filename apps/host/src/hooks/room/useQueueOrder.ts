import { useMemo, useState } from "react";
import { useShallow } from "zustand/react/shallow";

import { usePlayback } from "~/room/roomHooks";

import { useHasBattle } from "./useHasBattle";

/**
 * Returns the ids of the queued tracks in play order. While `isFrozen`, rows keep their order and
 * new tracks wait, so that nothing moves under a finger. A track that leaves the queue still goes.
 */
export function useQueueOrder(isFrozen: boolean): string[] {
  const hasBattle = useHasBattle();
  const liveTrackIds = usePlayback(
    useShallow(({ upcomingTracks }) =>
      upcomingTracks
        .filter((track) => !hasBattle || track.status === "queued")
        .map((track) => track.id),
    ),
  );
  const [shownTrackIds, setShownTrackIds] = useState(liveTrackIds);
  if (!isFrozen && shownTrackIds !== liveTrackIds) setShownTrackIds(liveTrackIds);

  return useMemo(() => {
    const queuedTrackIds = new Set(liveTrackIds);
    return shownTrackIds.filter((trackId) => queuedTrackIds.has(trackId));
  }, [liveTrackIds, shownTrackIds]);
}
