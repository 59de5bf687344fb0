import MiniSearch, { type SearchOptions } from "minisearch";

import { maxSearchResultCount } from "../MusicService";
import { tokenizeText } from "./tokenizeText";

export interface IndexedSong {
  catalogId: string;
  title: string;
  artist: string;
  album: string;
}

const fieldBoosts = { title: 3, artist: 2 };
const minFuzzyTokenLength = 4;
const maxCandidateCount = 1000;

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
    // The longest token is usually the rarest, and so narrows the candidates soonest.
    const tokens = [...new Set(tokenizeText(term))].sort(
      (left, right) => right.length - left.length,
    );
    // A letter on its own is the prefix of too much of the catalog to mean anything.
    const prefix = tokens.join("").length > 1;
    const exactMatches = this.rankMatches(tokens, { prefix });
    if (exactMatches.length > 0) return exactMatches;
    return this.rankMatches(tokens, { prefix, fuzzy: getMaxTypoCount });
  }

  /**
   * MiniSearch scores every match of every token before it intersects them, which is slow for a
   * word like "the". A `boostDocument` of 0 skips a song, so only the candidates are scored.
   */
  private rankMatches(tokens: string[], options: SearchOptions): Song[] {
    const candidateIds = this.limitCandidates(this.findCandidates(tokens, options));
    if (candidateIds.size === 0) return [];
    const matches = this.index.search(tokens.join(" "), {
      ...options,
      boost: fieldBoosts,
      boostDocument: (catalogId: string) => Number(candidateIds.has(catalogId)),
    });
    return this.getSongs(matches.slice(0, maxSearchResultCount).map(({ id }) => id as string));
  }

  /** Returns the ids of the songs that match all `tokens`, without scoring any. */
  private findCandidates(tokens: string[], options: SearchOptions): Set<string> {
    let candidateIds: Set<string> | undefined;
    for (const token of tokens) {
      const matchingIds = new Set<string>();
      const collectId = (catalogId: string, indexedToken: string): number => {
        // No other token narrows a lone prefix, so further completions would only be discarded.
        const isFull = tokens.length === 1 && matchingIds.size >= maxCandidateCount;
        if (isFull && indexedToken !== token) return 0;
        if (!candidateIds || candidateIds.has(catalogId)) matchingIds.add(catalogId);
        return 0;
      };
      this.index.search(token, { ...options, boostDocument: collectId });
      candidateIds = matchingIds;
      if (candidateIds.size === 0) break;
    }
    return candidateIds ?? new Set();
  }

  /** Keeps the shortest titles, so that "Love" survives among the thousands that contain it. */
  private limitCandidates(catalogIds: Set<string>): Set<string> {
    if (catalogIds.size <= maxCandidateCount) return catalogIds;
    const songs = this.getSongs([...catalogIds]);
    songs.sort((left, right) => left.title.length - right.title.length);
    return new Set(songs.slice(0, maxCandidateCount).map((song) => song.catalogId));
  }

  private getSongs(catalogIds: string[]): Song[] {
    return catalogIds.map((id) => this.songsById.get(id)).filter((song) => song !== undefined);
  }
}

function getMaxTypoCount(token: string): number {
  return token.length >= minFuzzyTokenLength ? 1 : 0;
}
