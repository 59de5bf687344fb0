import type { ReactElement } from "react";
import { View } from "react-native";

import { Button, CardRow } from "~/components/shared";
import type { MusicAccessQuery } from "~/hooks/useMusicAccess";
import { useRequestMusicPermission } from "~/hooks/useRequestMusicPermission";

import { LinkMusicIntro } from "./LinkMusicIntro";
import { LinkMusicLayout } from "./LinkMusicLayout";

export function PermissionRequest({ query }: { query: MusicAccessQuery }): ReactElement {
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
      <LinkMusicIntro message="Link your library once, and every room plays from it." />
      <View className="gap-2.5">
        <CardRow emoji="🔎" title="Guests search it" subtitle="They never see your login." />
        <CardRow emoji="🔊" title="This phone plays it" subtitle="Connect any speaker." />
        <CardRow emoji="⭐" title="You keep the best" subtitle="Star a song to save it." />
      </View>
    </LinkMusicLayout>
  );
}
