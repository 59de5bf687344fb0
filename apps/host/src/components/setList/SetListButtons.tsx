import type { Track } from "@aux-populi/api";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "~/components/shared";
import { useSetListExport } from "~/hooks/room/useSetListExport";

export function SetListButtons({ tracks }: { tracks: Track[] }): ReactElement {
  const { shareText, shareCsv, savePlaylist, isSaving } = useSetListExport(tracks);
  return (
    <>
      <Button title="Save as a playlist" isBusy={isSaving} onPress={savePlaylist} />
      <View className="flex-row gap-2.5">
        <Button
          title="Share text"
          variant="tonal"
          isCompact
          className="flex-1"
          onPress={shareText}
        />
        <Button title="Share CSV" variant="tonal" isCompact className="flex-1" onPress={shareCsv} />
      </View>
    </>
  );
}
