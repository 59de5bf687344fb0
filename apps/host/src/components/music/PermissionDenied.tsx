import type { ReactElement } from "react";
import { Linking } from "react-native";

import { Button, EmptyState } from "~/components/shared";
import type { MusicAccessQuery } from "~/hooks/useMusicAccess";
import { useRequestMusicPermission } from "~/hooks/useRequestMusicPermission";

import { LinkMusicLayout } from "./LinkMusicLayout";

export function PermissionDenied({ query }: { query: MusicAccessQuery }): ReactElement {
  const request = useRequestMusicPermission(query.recheckAccess);
  return (
    <LinkMusicLayout
      footer={
        <>
          <Button title="Open Settings" onPress={() => void Linking.openSettings()} />
          <Button
            title="Try again"
            variant="text"
            isBusy={request.isPending}
            onPress={() => request.mutate()}
          />
        </>
      }
    >
      <EmptyState
        emoji="🔒"
        title="Music access is off."
        message="Aux Populi needs your library to find and play the songs your guests request. Allow access in Settings, then come back."
      />
    </LinkMusicLayout>
  );
}
