import type { ReactElement } from "react";

import { Button, Sheet } from "~/components/shared";
import { useIsOnline } from "~/hooks/room/useConnection";
import { type SongAddition, useEnqueueSong } from "~/hooks/room/useEnqueueSong";
import { usePlayback } from "~/room/roomHooks";
import type { LibrarySong } from "~/services/music/MusicService";

interface AddSongSheetProps {
  song: LibrarySong | null;
  onClose: () => void;
}

export function AddSongSheet({ song, onClose }: AddSongSheetProps): ReactElement | null {
  const enqueueSong = useEnqueueSong();
  const isOnline = useIsOnline();
  const isIdle = usePlayback(({ track }) => track === null);
  if (!song) return null;

  const addSong = (kind: SongAddition["kind"]): void => {
    onClose();
    enqueueSong({ song, kind });
  };
  return (
    <Sheet
      isVisible
      title={song.title}
      message={isOnline ? song.artist : "You can add songs once you're back online."}
      onClose={onClose}
    >
      <Button
        title={isIdle ? "Add as the seed song" : "Play next"}
        variant="inverse"
        isDisabled={!isOnline}
        onPress={() => addSong("seed")}
      />
      <Button
        title="Add to the queue"
        variant="inverseOutlined"
        isDisabled={!isOnline}
        onPress={() => addSong("pick")}
      />
    </Sheet>
  );
}
