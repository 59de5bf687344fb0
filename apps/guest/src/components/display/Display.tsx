import { formatCount, getActiveGuests } from "@aux-populi/room-client";
import type { ReactElement } from "react";
import { IoLockClosed, IoPeople } from "react-icons/io5";

import { useRoomState } from "../../hooks/useRoomClient";
import { useRoomNotices } from "../../hooks/useRoomNotices";
import { useRootFontSize } from "../../hooks/useRootFontSize";
import { useWakeLock } from "../../hooks/useWakeLock";
import { Chip } from "../shared/Chip";
import { JoinCard } from "../shared/JoinCard";
import { Logo } from "../shared/Logo";
import { Notice } from "../shared/Notice";
import { DisplayBattle } from "./DisplayBattle";
import { DisplayNowPlaying, DisplayNowPlayingBar } from "./DisplayNowPlaying";
import { DisplayQueue } from "./DisplayQueue";
import { WinnerReveal } from "./WinnerReveal";

export function Display(): ReactElement {
  const room = useRoomState((state) => state.room);
  const battle = useRoomState((state) => state.battle);
  const guestCount = useRoomState((state) => getActiveGuests(state).length);
  const [notice] = useRoomNotices();
  // The viewport is at least 80 by 45 rem, so one layout fits 720p as well as 4K.
  useRootFontSize("min(100vw / 80, 100vh / 45)");
  useWakeLock();

  return (
    <div className="flex h-screen flex-col justify-center overflow-hidden bg-tint px-14 py-10 [--chip-size:1.2rem] [--tint-height:100%]">
      <div className="flex max-h-[52rem] flex-1 flex-col">
        <header className="flex h-12 items-center gap-4">
          <Logo className="size-11" />
          <h1
            dir="auto"
            className="display-type min-w-0 flex-1 truncate text-left text-[2rem] leading-normal"
          >
            {room.name}
          </h1>
          <div role="status" className="shrink-0 text-action">
            {notice && <Notice {...notice} detail={undefined} />}
          </div>
          <Chip>
            <IoPeople aria-hidden className="size-6" />
            {formatCount(guestCount, "guest")}
            {room.settings.isLocked && <IoLockClosed role="img" aria-label="Locked" />}
          </Chip>
        </header>
        <main className="flex flex-1 flex-col">
          <div className="flex flex-1 items-center gap-11">
            <div className="relative min-w-0 flex-1">
              {battle ? <DisplayBattle battle={battle} /> : <DisplayNowPlaying />}
              <WinnerReveal />
            </div>
            <JoinCard code={room.code} joinUrl={room.joinUrl} className="text-[0.95rem]" />
          </div>
          {battle ? <DisplayNowPlayingBar /> : <DisplayQueue />}
        </main>
      </div>
    </div>
  );
}
