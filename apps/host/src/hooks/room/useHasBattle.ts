import { useRoomState } from "~/room/roomHooks";

/** False as well for a decided battle that has lost a track: the other is then an ordinary row. */
export function useHasBattle(): boolean {
  return useRoomState(
    ({ battle, tracks }) =>
      battle !== null && battle.trackAId in tracks && battle.trackBId in tracks,
  );
}
