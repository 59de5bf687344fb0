import type { TrackStatus } from "@aux-populi/api";
import { getActiveTrack } from "@aux-populi/room-client";
import type { ReactElement } from "react";

import { Chip } from "~/components/shared";
import { useRoomState } from "~/room/roomHooks";

import { AddSongIcon } from "./AddSongIcon";

const statusTitles: Partial<Record<TrackStatus, string>> = {
  queued: "Queued",
  battling: "In battle",
  playing: "Playing",
};

/** The end of a search result: where the song is in the room, or an add icon. */
export function SongStatus({ catalogId }: { catalogId: string }): ReactElement {
  const status = useRoomState((state) => getActiveTrack(state, catalogId)?.status);
  const title = status && statusTitles[status];
  return title ? <Chip title={title} /> : <AddSongIcon />;
}
