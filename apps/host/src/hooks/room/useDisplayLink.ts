import { getResponseData } from "@aux-populi/api";

import { useApi } from "~/providers/SessionProvider";
import { useRoomState } from "~/room/roomHooks";

import { useRoomMutation } from "./useRoomMutation";

interface DisplayLink {
  requestLink: () => void;
  isPending: boolean;
}

/** Requests the address of the display page, which carries a read-only token. */
export function useDisplayLink(onReceive: (displayUrl: string) => void): DisplayLink {
  const api = useApi();
  const code = useRoomState(({ room }) => room.code);
  const { mutate, isPending } = useRoomMutation("Couldn't get the big screen link.", async () => {
    const { displayUrl } = await getResponseData(
      api.POST("/rooms/{code}/display-token", { params: { path: { code } } }),
    );
    onReceive(displayUrl);
  });
  return { requestLink: () => mutate(), isPending };
}
