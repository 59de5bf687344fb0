import MiniSearch, { type SearchOptions } from "minisearch";

import { maxSearchResultCount } from "../MusicService";
import { tokenizeText } from "./tokenizeText";

export interface IndexedSong {
  catalogId: string;
  title: string;
  artist: string;
  album: string;
}

const exactOptions: SearchOptions = {
  combineWith: "AND",
  boost: { title: 3, artist: 2 },
  // A first letter on its own would expand to a large part of the catalog.
  prefix: (token, index, tokens) => token.length > 1 || (index > 0 && index === tokens.length - 1),
};

const fuzzyOptions: SearchOptions = {
  ...exactOptions,
  fuzzy: (token) => (token.length > 3 ? 1 : false),
};

/** An in-memory full-text index over title, artist and album. */
export class SongIndex<Song extends IndexedSong> {
  private readonly songsById = new Map<string, Song>();
  private readonly index = new MiniSearch<Song>({
    idField: "catalogId",
    fields: ["title", "artist", "album"],
    tokenize: tokenizeText,
  });

  /** Adds the songs that the index does not hold yet. */
  addSongs(songs: readonly Song[]): void {
    for (const song of songs) {
      if (this.songsById.has(song.catalogId)) continue;
      this.songsById.set(song.catalogId, song);
      this.index.add(song);
    }
  }

  getSong(catalogId: string): Song | undefined {
    return this.songsById.get(catalogId);
  }

  /** Matches every word of `term` in any order, and tolerates a typo if nothing else matches. */
  searchSongs(term: string): Song[] {
    const exactMatches = this.index.search(term, exactOptions);
    const matches = exactMatches.length > 0 ? exactMatches : this.index.search(term, fuzzyOptions);
    return matches
      .slice(0, maxSearchResultCount)
      .flatMap((match) => this.songsById.get(match.id as string) ?? []);
  }
}
