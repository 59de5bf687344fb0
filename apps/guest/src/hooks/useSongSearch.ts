import type { SearchResponse } from "@aux-populi/api";
import { useEffect, useState } from "react";
import { useDebounce } from "use-debounce";

import { useIsOnline, useRoomClient, useRoomState } from "./useRoomClient";

const debounceMs = 250;

export type SearchOutcome =
  | { status: "idle" | "loading" | "offline" | "failed" }
  | { status: "loaded"; term: string; response: SearchResponse };

interface SongSearch {
  outcome: SearchOutcome;
  /** True while `outcome` belongs to an earlier term than the typed one. */
  isStale: boolean;
  retrySearch: () => void;
}

/** Searches for `input` as it is typed. Earlier results stay until the new ones arrive. */
export function useSongSearch(input: string): SongSearch {
  const client = useRoomClient();
  const isOnline = useIsOnline();
  const typedTerm = input.trim();
  const [term] = useDebounce(typedTerm, debounceMs);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ term: string; response?: SearchResponse } | null>(null);
  // The results and their rejection codes depend on these values, so a change repeats the search.
  const roomKey = useRoomState(({ room, blockedSongs }) =>
    JSON.stringify([room.settings, room.nowPlayingId, room.hostStatus, blockedSongs.length]),
  );

  useEffect(() => {
    if (!term || !isOnline) return;
    let isCurrent = true;
    client.sendCommand("search", { term }).then(
      ({ search }) => isCurrent && setResult({ term, response: search }),
      // A failed refresh keeps the results that `term` already has.
      () => isCurrent && setResult((previous) => (previous?.term === term ? previous : { term })),
    );
    return () => {
      isCurrent = false;
    };
  }, [client, term, isOnline, roomKey, retryCount]);

  // Not `typedTerm`: a term that is retyped within `debounceMs` starts no new search.
  if (!term && result) setResult(null);
  const isStale = Boolean(typedTerm) && result?.term !== typedTerm;

  function getOutcome(): SearchOutcome {
    if (!typedTerm) return { status: "idle" };
    if (isStale && !isOnline) return { status: "offline" };
    if (!result || (isStale && !result.response?.results.length)) return { status: "loading" };
    if (!result.response) return { status: "failed" };
    return { status: "loaded", term: result.term, response: result.response };
  }

  function retrySearch(): void {
    setResult(null);
    setRetryCount(retryCount + 1);
  }

  return { outcome: getOutcome(), isStale, retrySearch };
}
