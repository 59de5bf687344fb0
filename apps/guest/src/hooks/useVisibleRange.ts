import { type RefObject, startTransition, useEffect, useState } from "react";

const overscanRowCount = 6;
/** Fills a phone's screen. The other rows mount after the first paint. */
const initialRowCount = 8;

interface IndexRange {
  startIndex: number;
  endIndex: number;
}

/** Returns the rows of `listRef` that are in or near the viewport as the page scrolls. */
export function useVisibleRange(
  listRef: RefObject<HTMLElement | null>,
  rowHeightRems: number,
): IndexRange {
  const [range, setRange] = useState<IndexRange>({ startIndex: 0, endIndex: initialRowCount });

  useEffect(() => {
    function measureRange(): void {
      if (!listRef.current) return;
      const remSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
      const rowHeight = rowHeightRems * remSize;
      const firstIndex = Math.max(
        Math.floor(-listRef.current.getBoundingClientRect().top / rowHeight),
        0,
      );
      const startIndex = Math.max(firstIndex - overscanRowCount, 0);
      const endIndex = firstIndex + Math.ceil(window.innerHeight / rowHeight) + overscanRowCount;
      setRange((previous) =>
        previous.startIndex === startIndex && previous.endIndex === endIndex
          ? previous
          : { startIndex, endIndex },
      );
    }
    const frameId = requestAnimationFrame(() => startTransition(measureRange));
    window.addEventListener("scroll", measureRange);
    window.addEventListener("resize", measureRange);
    return () => {
      cancelAnimationFrame(frameId);
      window.removeEventListener("scroll", measureRange);
      window.removeEventListener("resize", measureRange);
    };
  }, [listRef, rowHeightRems]);

  return range;
}
