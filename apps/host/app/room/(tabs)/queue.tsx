import { type ReactElement, useState } from "react";

import { AddSongButton } from "~/components/queue/AddSongButton";
import { QueueHeader } from "~/components/queue/QueueHeader";
import { QueueList } from "~/components/queue/QueueList";
import { RemoveTrackSheet } from "~/components/queue/RemoveTrackSheet";
import { RoomScreen } from "~/components/room/RoomScreen";
import { useRemoveTrack } from "~/hooks/room/useRemoveTrack";

export default function QueueScreen(): ReactElement {
  const [selectedTrackId, setSelectedTrackId] = useState<string | null>(null);
  const removeTrack = useRemoveTrack();
  return (
    <RoomScreen header={<QueueHeader />} isScrollable={false}>
      <QueueList onSelectTrack={setSelectedTrackId} onRemoveTrack={removeTrack} />
      <AddSongButton />
      <RemoveTrackSheet
        trackId={selectedTrackId}
        onRemove={removeTrack}
        onClose={() => setSelectedTrackId(null)}
      />
    </RoomScreen>
  );
}
