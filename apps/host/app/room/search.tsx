import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import { RoomScreen } from "~/components/room/RoomScreen";
import { AddSongSheet } from "~/components/search/AddSongSheet";
import { SongSearch } from "~/components/search/SongSearch";
import { SongStatus } from "~/components/search/SongStatus";
import { Header } from "~/components/shared";
import { useGoBack } from "~/hooks/useGoBack";
import type { LibrarySong } from "~/services/music/MusicService";

export default function SearchScreen(): ReactElement {
  const goBack = useGoBack("/room");
  const [selectedSong, setSelectedSong] = useState<LibrarySong | null>(null);
  return (
    <RoomScreen
      header={<Header title="Add a song" onBack={goBack} />}
      isScrollable={false}
      hasBottomInset
    >
      <SongSearch
        renderAccessory={(song) => <SongStatus catalogId={song.catalogId} />}
        onSelect={(song) => {
          Keyboard.dismiss();
          setSelectedSong(song);
        }}
      />
      <AddSongSheet song={selectedSong} onClose={() => setSelectedSong(null)} />
    </RoomScreen>
  );
}
