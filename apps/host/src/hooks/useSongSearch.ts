import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useDebounce } from "use-debounce";

import { queryKeys } from "~/api/queryKeys";
import { useServices } from "~/providers/ServicesProvider";
import type { LibrarySong } from "~/services/music/MusicService";

const debounceMs = 250;

interface SongSearch {
  /** The trimmed term that `query` is for. It lags behind the typed text. */
  term: string;
  query: UseQueryResult<LibrarySong[]>;
}

export function useSongSearch(typedText: string): SongSearch {
  const { music } = useServices();
  const [term] = useDebounce(typedText.trim(), debounceMs);
  const query = useQuery({
    queryKey: [...queryKeys.library, "search", term],
    queryFn: () => music.search(term),
    enabled: term !== "",
    placeholderData: term === "" ? undefined : keepPreviousData,
    retry: false,
  });
  return { term, query };
}
