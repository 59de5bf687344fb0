import { getNextTrack, modeLabels, type RoomState } from "@aux-populi/room-client";
import {
  IoCloudOffline,
  IoPhonePortrait,
  IoSparkles,
  IoSwapHorizontal,
  IoTrophy,
} from "react-icons/io5";
import { useShallow } from "zustand/react/shallow";

import type { NoticeProps } from "../components/shared/Notice";
import { useIsOnline, useRoomState } from "./useRoomClient";

export const reconnectingNotice: NoticeProps = {
  icon: IoCloudOffline,
  title: "Reconnecting…",
  isWarning: true,
};

const hostNotices = {
  online: null,
  offline: { icon: IoPhonePortrait, title: "Waiting for the host.", detail: "Votes still count." },
  disconnected: {
    icon: IoCloudOffline,
    title: "Host disconnected.",
    detail: "Your requests and votes are saved.",
    isWarning: true,
  },
};

const ownTrackNotice = { icon: IoSparkles, title: "Your song is next!" };
const exclusionNotice = { icon: IoTrophy, title: "Three wins!", detail: "You sit out one battle." };

function isOwnTrackNext(state: RoomState): boolean {
  const nextTrack = getNextTrack(state);
  // During an open battle the next track is only the current leader.
  if (!nextTrack || (state.battle?.status === "open" && !nextTrack.isSeed)) return false;
  return nextTrack.requestedBy === state.viewer.guestId;
}

/** Returns the banners that apply to the viewer, most important first. */
export function useRoomNotices(): NoticeProps[] {
  const isOnline = useIsOnline();
  const { hostStatus, pendingMode, isNext, isExcluded } = useRoomState(
    useShallow((state: RoomState) => ({
      hostStatus: state.room.hostStatus,
      pendingMode: state.room.pendingMode,
      isNext: isOwnTrackNext(state),
      isExcluded:
        Boolean(state.viewer.guestId) && state.room.excludedGuestId === state.viewer.guestId,
    })),
  );
  if (!isOnline) return [reconnectingNotice];
  return [
    hostNotices[hostStatus],
    pendingMode && {
      icon: IoSwapHorizontal,
      title: `${modeLabels[pendingMode].name} starts after this song.`,
    },
    isNext && ownTrackNotice,
    isExcluded && exclusionNotice,
  ].filter((notice) => !!notice);
}
