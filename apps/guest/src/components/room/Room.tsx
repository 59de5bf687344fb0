import { type ReactElement, useLayoutEffect } from "react";

import { useBattleResultToast } from "../../hooks/useBattleResultToast";
import { useSearchNavigation } from "../../hooks/useSearchNavigation";
import { SearchPanel } from "../search/SearchPanel";
import { NowPlaying } from "./NowPlaying";
import { NowPlayingAnnouncer } from "./NowPlayingAnnouncer";
import { RequestButton } from "./RequestButton";
import { RoomHeader } from "./RoomHeader";
import { RoomLayout } from "./RoomLayout";
import { RoomNotices } from "./RoomNotices";
import { RoomTabs } from "./RoomTabs";
import { ToastRegion } from "./ToastRegion";

export function Room(): ReactElement {
  const { isSearchOpen, openSearch, closeSearch } = useSearchNavigation();
  useBattleResultToast();
  useLayoutEffect(() => {
    if (isSearchOpen) window.scrollTo(0, 0);
  }, [isSearchOpen]);

  return (
    <RoomLayout
      header={<RoomHeader />}
      nowPlaying={<NowPlaying />}
      isContentFullScreen={isSearchOpen}
      dock={
        <>
          <NowPlayingAnnouncer />
          <ToastRegion />
          <RoomNotices />
          <RequestButton isHidden={isSearchOpen} onClick={openSearch} />
        </>
      }
    >
      {isSearchOpen ? <SearchPanel onClose={closeSearch} /> : <RoomTabs />}
    </RoomLayout>
  );
}
