import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button, useIsShortWindow } from "~/components/shared";
import { useIsOnline } from "~/hooks/room/useConnection";
import { useDisplayLink } from "~/hooks/room/useDisplayLink";
import { useCopyCode, useSendJoinLink } from "~/hooks/room/useInviteActions";
import { useRoomState } from "~/room/roomHooks";

import { LinkSheet, type PageLink } from "./LinkSheet";

// Two buttons share a line, or stack where their titles need the width.
const rowClasses = "flex-row flex-wrap gap-2.5";
const buttonClasses = "min-w-[47%] grow";

export function InviteButtons(): ReactElement {
  const isShortWindow = useIsShortWindow();
  const isOnline = useIsOnline();
  const copyCode = useCopyCode();
  const sendJoinLink = useSendJoinLink();
  const joinUrl = useRoomState(({ room }) => room.joinUrl);
  const [pageLink, setPageLink] = useState<PageLink | null>(null);
  const displayLink = useDisplayLink((url) => setPageLink({ page: "display", url }));
  const mainProps = {
    variant: "outlined",
    isCompact: isShortWindow,
    className: buttonClasses,
  } as const;
  const pageProps = { variant: "tonal", isCompact: true, className: buttonClasses } as const;

  return (
    <View className={rowClasses}>
      <Button title="Copy code" icon="copy-outline" onPress={copyCode} {...mainProps} />
      <Button title="Send link" icon="share-outline" onPress={sendJoinLink} {...mainProps} />
      <Button
        title="Big screen"
        icon="tv-outline"
        isBusy={displayLink.isPending}
        isDisabled={!isOnline}
        onPress={displayLink.requestLink}
        {...pageProps}
      />
      <Button
        title="Print poster"
        icon="print-outline"
        onPress={() => setPageLink({ page: "poster", url: `${joinUrl}/poster` })}
        {...pageProps}
      />
      <LinkSheet link={pageLink} onClose={() => setPageLink(null)} />
    </View>
  );
}
