import type { ReactElement } from "react";
import { View } from "react-native";

import { Button, CardRow, useIsShortWindow } from "~/components/shared";
import type { MusicAccessQuery } from "~/hooks/useMusicAccess";
import { useRequestMusicPermission } from "~/hooks/useRequestMusicPermission";

import { LinkMusicIntro } from "./LinkMusicIntro";
import { LinkMusicLayout } from "./LinkMusicLayout";
import { RecordSleeve } from "./RecordSleeve";

export function PermissionRequest({ query }: { query: MusicAccessQuery }): ReactElement {
  const isShortWindow = useIsShortWindow();
  const request = useRequestMusicPermission(query.recheckAccess);
  return (
    <LinkMusicLayout
      footer={
        <Button
          title="Link music"
          icon="musical-notes"
          isBusy={request.isPending}
          onPress={() => request.mutate()}
        />
      }
    >
      {!isShortWindow && <RecordSleeve />}
      <LinkMusicIntro message="Every room plays from your library." />
      <View className="gap-2.5">
        <CardRow emoji="🔎" title="Guests search it" subtitle="They never see your login." />
        <CardRow emoji="🔊" title="This phone plays it" subtitle="Connect any speaker." />
        <CardRow emoji="⭐" title="You keep the best" subtitle="Star a song to save it." />
      </View>
    </LinkMusicLayout>
  );
}
