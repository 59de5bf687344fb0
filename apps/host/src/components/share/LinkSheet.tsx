import type { ReactElement } from "react";

import { Button, Sheet } from "~/components/shared";
import { useLinkActions } from "~/hooks/room/useLinkActions";

const pageDescriptions = {
  display: {
    title: "Put it on a big screen",
    message:
      "Open this link on a TV or laptop. It shows the queue and the QR code, and controls nothing.",
  },
  poster: {
    title: "Print a poster",
    message: "A page with the QR code for doors and tables. Print it from any browser.",
  },
};

export interface PageLink {
  page: keyof typeof pageDescriptions;
  url: string;
}

interface LinkSheetProps {
  link: PageLink | null;
  onClose: () => void;
}

export function LinkSheet({ link, onClose }: LinkSheetProps): ReactElement | null {
  const { openLink, sendLink, copyLink } = useLinkActions(onClose);
  if (!link) return null;
  return (
    <Sheet isVisible {...pageDescriptions[link.page]} onClose={onClose}>
      <Button title="Send the link" variant="inverse" onPress={() => sendLink(link.url)} />
      <Button
        title="Copy the link"
        variant="inverseOutlined"
        isCompact
        onPress={() => copyLink(link.url)}
      />
      <Button
        title="Open on this phone"
        variant="inverseOutlined"
        isCompact
        onPress={() => openLink(link.url)}
      />
    </Sheet>
  );
}
