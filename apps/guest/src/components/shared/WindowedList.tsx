import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from "react";

import { useVisibleRange } from "../../hooks/useVisibleRange";

/** The height of a `SongRow`. */
const rowHeightRems = 4.5;

interface WindowedListProps<Item> {
  label: string;
  items: Item[];
  renderItem: (item: Item) => ReactNode;
}

/** Mounts only the rows near the viewport, and animates a row whose index changes. */
export function WindowedList<Item extends { id: string }>({
  label,
  items,
  renderItem,
}: WindowedListProps<Item>): ReactElement {
  const listRef = useRef<HTMLOListElement>(null);
  const { startIndex, endIndex } = useVisibleRange(listRef, rowHeightRems);

  return (
    <ol
      ref={listRef}
      aria-label={label}
      className="relative"
      style={{ height: `${items.length * rowHeightRems}rem` }}
    >
      {items.slice(startIndex, endIndex).map((item, offset) => (
        <AnimatedRow key={item.id} index={startIndex + offset} rowCount={items.length}>
          {renderItem(item)}
        </AnimatedRow>
      ))}
    </ol>
  );
}

interface AnimatedRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

// A CSS transition would not run, since React reorders the rows by reinserting them.
function AnimatedRow({ index, rowCount, children }: AnimatedRowProps): ReactElement {
  const rowRef = useRef<HTMLLIElement>(null);
  const previousIndexRef = useRef(index);

  useLayoutEffect(() => {
    const distanceRems = (previousIndexRef.current - index) * rowHeightRems;
    previousIndexRef.current = index;
    if (distanceRems === 0 || matchMedia("(prefers-reduced-motion: reduce)").matches) return;
    rowRef.current?.animate(
      { transform: [`translateY(${distanceRems}rem)`, "translateY(0)"] },
      { duration: 350, easing: "ease-in-out" },
    );
  }, [index]);

  return (
    <li
      ref={rowRef}
      aria-posinset={index + 1}
      aria-setsize={rowCount}
      className="absolute inset-x-0"
      style={{ top: `${index * rowHeightRems}rem` }}
    >
      {children}
    </li>
  );
}
