import { useState, type ReactElement } from "react";
import { Modal } from "react-native";

import { AddSongIcon } from "~/components/search/AddSongIcon";
import { SongSearch } from "~/components/search/SongSearch";
import {
  CardRow,
  Header,
  IconButton,
  Screen,
  Section,
  SongRow,
  ThemeProvider,
} from "~/components/shared";
import type { LibrarySong } from "~/services/music/MusicService";

interface SeedFieldProps {
  seed: LibrarySong | null;
  onChange: (seed: LibrarySong | null) => void;
}

export function SeedField({ seed, onChange }: SeedFieldProps): ReactElement {
  const [isSearching, setIsSearching] = useState(false);
  const closeSearch = (): void => setIsSearching(false);

  return (
    <Section title="First song (optional)">
      {seed ? (
        <SongRow
          catalogId={seed.catalogId}
          title={seed.title}
          subtitle={seed.artist}
          isExplicit={seed.isExplicit}
          className="rounded-card bg-surface p-2.5"
          trailing={
            <IconButton
              icon="close"
              variant="plain"
              tone="muted"
              accessibilityLabel="Remove first song"
              onPress={() => onChange(null)}
            />
          }
        />
      ) : (
        <CardRow
          emoji="🎵"
          title="Choose a first song"
          subtitle="It plays when the room opens."
          onPress={() => setIsSearching(true)}
        />
      )}
      <Modal
        visible={isSearching}
        animationType="slide"
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={closeSearch}
      >
        <ThemeProvider>
          <Screen
            isScrollable={false}
            header={<Header title="First song" isModal onBack={closeSearch} />}
          >
            <SongSearch
              renderAccessory={() => <AddSongIcon />}
              onSelect={(song) => {
                onChange(song);
                closeSearch();
              }}
            />
          </Screen>
        </ThemeProvider>
      </Modal>
    </Section>
  );
}
