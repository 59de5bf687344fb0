import MiniSearch from "minisearch";

import { maxSearchResultCount } from "../MusicService";
import { tokenizeText } from "./tokenizeText";

export interface IndexedSong {
  catalogId: string;
  title: string;
  artist: string;
  album: string;
}

/** Relevance by catalog id. */
type Scores = Map<string, number>;

const fieldBoosts = { title: 3, artist: 2 };
const minFuzzyTokenLength = 4;
// Bounds the work for a prefix of one or two letters, which can match most of a large catalog.
const maxPrefixMatchCount = 2000;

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
    // The longest token is usually the rarest, and so leaves the fewest songs to score.
    const tokens = [...new Set(tokenizeText(term))].sort(
      (left, right) => right.length - left.length,
    );
    const exactScores = this.scoreSongs(tokens, false);
    const scores = exactScores.size > 0 ? exactScores : this.scoreSongs(tokens, true);
    return [...scores]
      .sort(([, left], [, right]) => right - left)
      .slice(0, maxSearchResultCount)
      .flatMap(([catalogId]) => this.songsById.get(catalogId) ?? []);
  }

  /**
   * Returns the score of each song that matches all `tokens`. MiniSearch's own AND scores every
   * match of every token first, which takes several times as long for a word like "the".
   */
  private scoreSongs(tokens: string[], isFuzzy: boolean): Scores {
    let scores: Scores | undefined;
    for (const token of tokens) {
      scores = this.scoreToken(token, isFuzzy, scores);
      if (scores.size === 0) break;
    }
    return scores ?? new Map();
  }

  /** Searches within `candidates`, if given, and adds to their scores. */
  private scoreToken(token: string, isFuzzy: boolean, candidates?: Scores): Scores {
    let prefixMatchCount = 0;
    const matches = this.index.search(token, {
      boost: fieldBoosts,
      prefix: true,
      fuzzy: isFuzzy && token.length >= minFuzzyTokenLength ? 1 : false,
      // A boost of 0 skips the song.
      boostDocument: (catalogId: string, indexedToken) => {
        if (candidates) return Number(candidates.has(catalogId));
        return Number(indexedToken === token || ++prefixMatchCount <= maxPrefixMatchCount);
      },
    });
    return new Map(matches.map(({ id, score }) => [id, score + (candidates?.get(id) ?? 0)]));
  }
}
