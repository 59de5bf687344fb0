import { useEffect, useRef } from "react";
import { navigate, useHistoryState } from "wouter/use-browser-location";

interface SearchNavigation {
  isSearchOpen: boolean;
  openSearch: () => void;
  closeSearch: () => void;
}

/** Gives the search a history entry, so that a phone's Back gesture returns to the room. */
export function useSearchNavigation(): SearchNavigation {
  const isSearchOpen = useHistoryState<unknown>() === "search";
  const isClosingRef = useRef(false);
  useEffect(() => {
    isClosingRef.current = false;
  }, [isSearchOpen]);

  return {
    isSearchOpen,
    openSearch: () => {
      if (!isSearchOpen) navigate(window.location.pathname, { state: "search" });
    },
    closeSearch: () => {
      // `back()` is asynchronous, so a double tap would navigate away from the room.
      if (!isClosingRef.current) window.history.back();
      isClosingRef.current = true;
    },
  };
}
