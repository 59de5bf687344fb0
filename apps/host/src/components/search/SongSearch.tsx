import { formatDuration } from "@aux-populi/room-client";
import { type ReactElement, type ReactNode, useState } from "react";
import { Pressable, ScrollView, View } from "react-native";

import {
  EmptyState,
  ErrorState,
  IconButton,
  SkeletonRows,
  SongRow,
  TextField,
} from "~/components/shared";
import { useSongSearch } from "~/hooks/useSongSearch";
import type { LibrarySong } from "~/services/music/MusicService";

const maxTermLength = 100;

interface SongSearchProps {
  /** Called when a result is pressed. */
  onSelect: (song: LibrarySong) => void;
  /** Draws the end of a result's row. It must not be a control, since the row is one. */
  renderAccessory?: (song: LibrarySong) => ReactNode;
}

/** A search field and its results. Use it inside `<Screen isScrollable={false}>`. */
export function SongSearch(props: SongSearchProps): ReactElement {
  const [typedText, setTypedText] = useState("");
  return (
    <>
      <TextField
        label="Search songs"
        isLabelHidden
        icon="search"
        placeholder="Song or artist"
        value={typedText}
        onChangeText={setTypedText}
        maxLength={maxTermLength}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="px-gutter pb-2"
        trailing={
          typedText !== "" && (
            <IconButton
              icon="close-circle"
              variant="plain"
              tone="muted"
              accessibilityLabel="Clear search"
              onPress={() => setTypedText("")}
            />
          )
        }
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        indicatorStyle="white"
        contentContainerClassName="grow px-gutter pb-4"
      >
        <SearchResults typedText={typedText} {...props} />
      </ScrollView>
    </>
  );
}

function SearchResults({
  typedText,
  onSelect,
  renderAccessory,
}: SongSearchProps & { typedText: string }): ReactElement {
  const { term, query } = useSongSearch(typedText);

  if (typedText.trim() === "") {
    return <EmptyState emoji="🔎" title="What's the vibe?" message="Search your music library." />;
  }
  if (query.isError) {
    return (
      <ErrorState
        title="Search didn't work."
        message="Your music library didn't answer."
        isRetrying={query.isFetching}
        onRetry={() => void query.refetch()}
      />
    );
  }
  if (!query.data || (query.isPlaceholderData && query.data.length === 0)) return <SkeletonRows />;
  if (query.data.length === 0) {
    return (
      <EmptyState
        emoji="🦗"
        title="No songs found."
        message={`Nothing in your library matches “${term}”.`}
      />
    );
  }
  return (
    <View>
      {query.data.map((song) => (
        <Pressable
          key={song.catalogId}
          role="button"
          onPress={() => onSelect(song)}
          className="py-[7px] active:opacity-60"
        >
          <SongRow
            catalogId={song.catalogId}
            title={song.title}
            subtitle={describeSong(song)}
            isExplicit={song.isExplicit}
            trailing={renderAccessory?.(song)}
          />
        </Pressable>
      ))}
    </View>
  );
}

function describeSong({ artist, durationMs }: LibrarySong): string {
  return durationMs > 0 ? `${artist} · ${formatDuration(durationMs)}` : artist;
}
