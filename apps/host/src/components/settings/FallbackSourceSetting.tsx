import { formatCount } from "@aux-populi/room-client";
import { type ReactElement, useState } from "react";
import { ActivityIndicator } from "react-native";

import { fallbackProblemMessages } from "~/components/room/playbackMessages";
import { Button, Sheet, Text, usePalette } from "~/components/shared";
import { usePlaylists } from "~/hooks/room/useLibraryQueries";
import { usePlayback, useRoomDefaults } from "~/room/roomHooks";
import type { FallbackPlaylist } from "~/stores/roomDefaultsStore";

import { OptionRow } from "./OptionRow";
import { LinkRow } from "./SettingRow";

const randomSourceTitle = "Random songs";

export function FallbackSourceSetting(): ReactElement {
  const playlist = useRoomDefaults((state) => state.fallbackPlaylist);
  const setPlaylist = useRoomDefaults((state) => state.setFallbackPlaylist);
  const problem = usePlayback((state) => state.fallbackProblem);
  // The source is stored on the phone that plays.
  const isOtherDevice = usePlayback((state) => state.problem === "otherDevice");
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectPlaylist = (selection: FallbackPlaylist | null): void => {
    setIsSheetVisible(false);
    setPlaylist(selection);
  };

  return (
    <>
      <LinkRow
        title="Play from"
        description={isOtherDevice ? "Set it on the phone that plays" : "Requests go first"}
        value={isOtherDevice ? "Other phone" : (playlist?.name ?? randomSourceTitle)}
        isDisabled={isOtherDevice}
        onPress={() => setIsSheetVisible(true)}
      />
      {problem && (
        <Text variant="caption" tone="secondary" isBold className="pb-2">
          {fallbackProblemMessages[problem]}
        </Text>
      )}
      <Sheet
        isVisible={isSheetVisible}
        title="Play from"
        message="What plays when the queue runs out."
        onClose={() => setIsSheetVisible(false)}
      >
        <OptionRow
          title={randomSourceTitle}
          isSelected={!playlist}
          onPress={() => selectPlaylist(null)}
        />
        <PlaylistOptions selectedPlaylistId={playlist?.playlistId} onSelect={selectPlaylist} />
      </Sheet>
    </>
  );
}

interface PlaylistOptionsProps {
  selectedPlaylistId: string | undefined;
  onSelect: (playlist: FallbackPlaylist) => void;
}

function PlaylistOptions({ selectedPlaylistId, onSelect }: PlaylistOptionsProps): ReactElement {
  const { background } = usePalette();
  const { data: playlists, isError, isFetching, refetch } = usePlaylists();

  if (!playlists && isError) {
    return (
      <>
        <SheetNote text="Couldn't load your playlists." />
        <Button
          title="Retry"
          variant="inverseOutlined"
          isCompact
          isBusy={isFetching}
          onPress={() => void refetch()}
        />
      </>
    );
  }
  if (!playlists) {
    return <ActivityIndicator aria-label="Loading playlists" color={background} className="h-12" />;
  }
  if (playlists.length === 0) return <SheetNote text="Your library has no playlists yet." />;
  return (
    <>
      {playlists.map(({ playlistId, name, songCount }) => (
        <OptionRow
          key={playlistId}
          title={name}
          detail={formatCount(songCount, "song")}
          isSelected={playlistId === selectedPlaylistId}
          onPress={() => onSelect({ playlistId, name })}
        />
      ))}
    </>
  );
}

function SheetNote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="detail" tone="background" className="py-2 text-center">
      {text}
    </Text>
  );
}
