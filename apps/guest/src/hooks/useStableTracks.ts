import type { Track } from "@aux-populi/api";
import type { RoomState } from "@aux-populi/room-client";
import {
  type DOMAttributes,
  type PointerEvent,
  type TouchEvent,
  useEffect,
  useRef,
  useState,
} from "react";
import { useDebouncedCallback, useThrottledCallback } from "use-debounce";
import { shallow } from "zustand/shallow";

import { useRoomClient } from "./useRoomClient";

/** In a busy room, rows that moved on every vote would never come to rest. */
export const refreshIntervalMs = 1000;
/** Long enough for a second tap to land on the row that the guest aimed at. */
export const unfreezeDelayMs = 800;

/**
 * Selects a list that changes at most once per `refreshIntervalMs`, and never during a press on
 * the element that has the returned handlers.
 */
export function useStableTracks(
  selectTracks: (state: RoomState) => Track[],
): [Track[], DOMAttributes<HTMLElement>] {
  const { store } = useRoomClient();
  const [tracks, setTracks] = useState(readTracks);
  const isFrozenRef = useRef(false);

  function readTracks(): Track[] {
    const { roomState } = store.getState();
    return roomState ? selectTracks(roomState) : [];
  }

  function refreshTracks(): void {
    if (isFrozenRef.current) return;
    const newTracks = readTracks();
    if (!shallow(tracks, newTracks)) setTracks(newTracks);
  }

  const scheduleRefresh = useThrottledCallback(refreshTracks, refreshIntervalMs);
  useEffect(() => {
    // Catches a change since the first render, without delaying the next one.
    scheduleRefresh();
    scheduleRefresh.cancel();
    return store.subscribe(({ roomState }, previous) => {
      // A heartbeat or a status change must not start the interval.
      if (roomState !== previous.roomState) scheduleRefresh();
    });
  }, [store, scheduleRefresh]);

  const scheduleUnfreeze = useDebouncedCallback(() => {
    isFrozenRef.current = false;
    refreshTracks();
  }, unfreezeDelayMs);

  function freezeTracks(): void {
    scheduleUnfreeze.cancel();
    isFrozenRef.current = true;
  }

  // `touches` also lists the fingers outside the element, whose end it never receives.
  function handleTouchEnd({ touches, currentTarget }: TouchEvent): void {
    const isPressed = Array.from(touches).some(({ target }) =>
      currentTarget.contains(target as Node),
    );
    if (!isPressed) scheduleUnfreeze();
  }

  // A touch's pointer ends as soon as it starts to scroll, so only its touch events unfreeze.
  function handlePointerEnd(event: PointerEvent): void {
    if (event.pointerType !== "touch") scheduleUnfreeze();
  }

  return [
    tracks,
    {
      onTouchStart: freezeTracks,
      onTouchEnd: handleTouchEnd,
      onTouchCancel: handleTouchEnd,
      onPointerDown: freezeTracks,
      onPointerUp: handlePointerEnd,
      onPointerLeave: handlePointerEnd,
    },
  ];
}
