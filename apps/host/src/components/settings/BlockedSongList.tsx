import type { BlockedSong } from "@aux-populi/api";
import type { ReactElement } from "react";

import { Button, SongRow } from "~/components/shared";
import { useIsOnline } from "~/hooks/room/useConnection";
import { useUnblockSong } from "~/hooks/room/useUnblockSong";

export function BlockedSongList({ songs }: { songs: BlockedSong[] }): ReactElement {
  const isOnline = useIsOnline();
  const unblockSong = useUnblockSong();
  return (
    <>
      {songs.map(({ catalogId, title, artist }) => (
        <SongRow
          key={catalogId}
          catalogId={catalogId}
          title={title}
          subtitle={artist}
          artworkSize={48}
          className="py-[7px]"
          trailing={
            <Button
              title="Unblock"
              accessibilityLabel={`Unblock ${title}`}
              variant="tonal"
              isCompact
              isDisabled={!isOnline}
              onPress={() => unblockSong(catalogId)}
            />
          }
        />
      ))}
    </>
  );
}
