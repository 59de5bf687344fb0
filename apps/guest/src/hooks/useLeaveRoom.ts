import { showFailureToast } from "../stores/toast";
import { useRoomClient } from "./useRoomClient";

export function useLeaveRoom(): () => void {
  const client = useRoomClient();
  return () => {
    client.sendCommand("leave").catch((error: unknown) => {
      // On success the socket can close before the acknowledgment arrives.
      if (client.store.getState().status !== "closed") showFailureToast("Couldn't leave.", error);
    });
  };
}
