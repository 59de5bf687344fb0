import { setStringAsync } from "expo-clipboard";

import { showToast } from "~/components/shared";
import { useServices } from "~/providers/ServicesProvider";
import { useRoomState } from "~/room/roomHooks";

import { useRoomMutation } from "./useRoomMutation";

export function useCopyCode(): () => void {
  const code = useRoomState(({ room }) => room.code);
  const { mutate } = useRoomMutation("Couldn't copy the code.", async () => {
    await setStringAsync(code);
    showToast("📋", "Code copied.");
  });
  return () => mutate();
}

export function useSendJoinLink(): () => void {
  const { sharing } = useServices();
  const text = useRoomState(({ room }) => `Pick the music at ${room.name}: ${room.joinUrl}`);
  const { mutate } = useRoomMutation("Couldn't send the link.", () => sharing.shareText(text));
  return () => mutate();
}

/** Returns a function that shares a base64-encoded PNG image of the QR code. */
export function useShareQrImage(): (content: string) => void {
  const { sharing } = useServices();
  const name = useRoomState(({ room }) => `join-${room.code}.png`);
  return useRoomMutation("Couldn't share the QR code.", (content: string) =>
    sharing.shareFile({ name, mimeType: "image/png", content, encoding: "base64" }),
  ).mutate;
}
