import type { ReactElement } from "react";

import { useRoomStore } from "../../hooks/useRoomClient";
import { reconnectingNotice } from "../../hooks/useRoomNotices";
import { Logo } from "../shared/Logo";
import { Notice } from "../shared/Notice";
import { SkeletonRows } from "../shared/SkeletonRows";
import { RoomLayout } from "./RoomLayout";

export function LoadingRoom(): ReactElement {
  const isReconnecting = useRoomStore(({ status }) => status === "reconnecting");
  return (
    <RoomLayout
      header={
        <div className="flex h-[4.5rem] items-center gap-2.5 desktop:h-24">
          <Logo className="size-8" />
          <h1 className="display-type text-action">Aux Populi</h1>
        </div>
      }
      nowPlaying={
        <div className="mb-4 h-[6.5rem] animate-pulse rounded-card bg-text/10 desktop:h-[22rem]" />
      }
      dock={<div role="status">{isReconnecting && <Notice {...reconnectingNotice} />}</div>}
    >
      <div className="mb-2 h-[3.25rem] rounded-full bg-surface" />
      <SkeletonRows label="Loading the room" />
    </RoomLayout>
  );
}
