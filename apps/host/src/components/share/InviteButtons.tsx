import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { Button, useIsShortWindow } from "~/components/shared";
import { useIsOnline } from "~/hooks/room/useConnection";
import { useDisplayLink } from "~/hooks/room/useDisplayLink";
import { useCopyCode, useSendJoinLink } from "~/hooks/room/useInviteActions";
import { useRoomState } from "~/room/roomHooks";

import { LinkSheet, type PageLink } from "./LinkSheet";

/** Above this system font scale, each button needs a line of its own. */
const twoColumnMaxFontScale = 1.2;

export function InviteButtons(): ReactElement {
  const isShortWindow = useIsShortWindow();
  const { fontScale } = useWindowDimensions();
  const buttonClasses = fontScale > twoColumnMaxFontScale ? "w-full" : "grow basis-2/5";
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
    <View className="flex-row flex-wrap gap-2">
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
