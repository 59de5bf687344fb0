import { navigate, useHistoryState } from "wouter/use-browser-location";

interface SearchNavigation {
  isSearchOpen: boolean;
  openSearch: () => void;
  closeSearch: () => void;
}

/** Gives the search a history entry, so that a phone's Back gesture returns to the room. */
export function useSearchNavigation(): SearchNavigation {
  const isSearchOpen = useHistoryState<unknown>() === "search";
  return {
    isSearchOpen,
    openSearch: () => {
      if (!isSearchOpen) navigate(window.location.pathname, { state: "search" });
    },
    closeSearch: () => window.history.back(),
  };
}
