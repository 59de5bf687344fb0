import { useMemo, useState } from "react";
import type { ScrollViewProps } from "react-native";

interface ListTouch {
  isTouched: boolean;
  touchHandlers: Pick<
    ScrollViewProps,
    `onTouch${"Start" | "End" | "Cancel"}` | `onScroll${"Begin" | "End"}Drag`
  >;
}

/** Reports whether a finger is on a list. Native scrolling cancels the touch and starts a drag. */
export function useListTouch(onDragStart: () => void): ListTouch {
  const [isPressed, setIsPressed] = useState(false);
  const [isDragged, setIsDragged] = useState(false);
  const touchHandlers = useMemo(
    () => ({
      onTouchStart: () => setIsPressed(true),
      onTouchEnd: () => setIsPressed(false),
      onTouchCancel: () => setIsPressed(false),
      onScrollBeginDrag: () => {
        setIsDragged(true);
        onDragStart();
      },
      onScrollEndDrag: () => {
        setIsDragged(false);
        setIsPressed(false);
      },
    }),
    [onDragStart],
  );
  return { isTouched: isPressed || isDragged, touchHandlers };
}
