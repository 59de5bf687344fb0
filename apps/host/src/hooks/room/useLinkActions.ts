import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";

import { showToast } from "~/components/shared";
import { useServices } from "~/providers/ServicesProvider";

import { useRoomMutation } from "./useRoomMutation";

type LinkActions = Record<"openLink" | "sendLink" | "copyLink", (url: string) => void>;

/** `onSettled` waits for the action: iOS cannot present a share sheet from a closing modal. */
export function useLinkActions(onSettled: () => void): LinkActions {
  const { sharing } = useServices();
  const open = useRoomMutation("Couldn't open the link.", (url: string) => openURL(url));
  const send = useRoomMutation("Couldn't send the link.", (url: string) => sharing.shareText(url));
  const copy = useRoomMutation("Couldn't copy the link.", async (url: string) => {
    await setStringAsync(url);
    showToast("📋", "Link copied.");
  });
  return {
    openLink: (url) => open.mutate(url, { onSettled }),
    sendLink: (url) => send.mutate(url, { onSettled }),
    copyLink: (url) => copy.mutate(url, { onSettled }),
  };
}
