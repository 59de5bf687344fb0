import type { TrackStatus } from "@aux-populi/api";
import type { ReactElement } from "react";

import { Chip, Icon } from "~/components/shared";
import { useRoomState } from "~/room/roomHooks";

const statusTitles: Partial<Record<TrackStatus, string>> = {
  queued: "Queued",
  battling: "In battle",
  playing: "Playing",
};

/** The end of a search result: where the song is in the room, or an add icon. */
export function SongStatus({ catalogId }: { catalogId: string }): ReactElement {
  const title = useRoomState(({ tracks }) =>
    Object.values(tracks)
      .filter((track) => track.catalogId === catalogId)
      .map((track) => statusTitles[track.status])
      .find(Boolean),
  );
  return title ? <Chip title={title} /> : <Icon name="add-circle" size={30} tone="primary" />;
}
