import { type DOMAttributes, type PointerEvent, useState } from "react";
import { useDebouncedCallback } from "use-debounce";

/** Long enough for a second tap to land on the row that the guest aimed at. */
export const unfreezeDelayMs = 800;

/** Returns `value` as it was when a press began on the element that has the returned handlers. */
export function useFrozenWhilePressed<Value>(value: Value): [Value, DOMAttributes<HTMLElement>] {
  const [frozenValue, setFrozenValue] = useState<Value | null>(null);
  const unfreezeLater = useDebouncedCallback(() => setFrozenValue(null), unfreezeDelayMs);

  function freezeValue(): void {
    unfreezeLater.cancel();
    setFrozenValue((currentValue) => currentValue ?? value);
  }

  // A touch's pointer ends as soon as it starts to scroll, so only its touch events unfreeze.
  function handlePointerEnd(event: PointerEvent): void {
    if (event.pointerType !== "touch") unfreezeLater();
  }

  return [
    frozenValue ?? value,
    {
      onTouchStart: freezeValue,
      onTouchEnd: (event) => event.touches.length === 0 && unfreezeLater(),
      onTouchCancel: () => unfreezeLater(),
      onPointerDown: freezeValue,
      onPointerUp: handlePointerEnd,
      onPointerLeave: handlePointerEnd,
    },
  ];
}
