import type { Track } from "@aux-populi/api";
import { format } from "date-fns";

import { showToast } from "~/components/shared";
import { useServices } from "~/providers/ServicesProvider";
import { useRoomState } from "~/room/roomHooks";
import { formatSetListCsv, formatSetListText } from "~/setList/setList";

import { useRoomMutation } from "./useRoomMutation";

const shareFailureMessage = "Couldn't share the set list.";

interface SetListExport {
  shareText: () => void;
  shareCsv: () => void;
  savePlaylist: () => void;
  isSaving: boolean;
}

export function useSetListExport(tracks: Track[]): SetListExport {
  const { music, sharing } = useServices();
  const roomName = useRoomState(({ room }) => room.name);
  const date = useRoomState(({ room }) => format(room.createdAt, "yyyy-MM-dd"));

  const textShare = useRoomMutation(shareFailureMessage, () =>
    sharing.shareText(formatSetListText(roomName, tracks)),
  );
  const csvShare = useRoomMutation(shareFailureMessage, () =>
    sharing.shareFile({
      name: `set-list-${date}.csv`,
      mimeType: "text/csv",
      content: formatSetListCsv(tracks),
      encoding: "utf8",
    }),
  );
  const playlistSave = useRoomMutation("Couldn't save the playlist.", async () => {
    const catalogIds = tracks.map((track) => track.catalogId);
    await music.createPlaylist(`${roomName} (${date})`, catalogIds);
    showToast("💾", "Saved to your music library.");
  });

  return {
    shareText: () => textShare.mutate(),
    shareCsv: () => csvShare.mutate(),
    savePlaylist: () => playlistSave.mutate(),
    isSaving: playlistSave.isPending,
  };
}
