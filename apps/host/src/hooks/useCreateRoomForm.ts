import {
  getFailureCode,
  getResponseData,
  type ApiClient,
  type NewRoom,
  type Room,
} from "@aux-populi/api";
import { useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "~/api/queryKeys";
import { syncReceipt } from "~/api/receipts";
import { playHaptic, showToast } from "~/components/shared";
import { createRoomSchema, type CreateRoomValues } from "~/forms/schemas";
import { useApiForm, type ApiForm } from "~/forms/useApiForm";
import { useServices } from "~/providers/ServicesProvider";
import { useApi } from "~/providers/SessionProvider";
import { useRoomDefaults, useRoomSessionActions } from "~/room/roomHooks";
import { toWireSong } from "~/services/music/toWireSong";

import { fetchOpenRoom } from "./useOpenRoom";

/** Returns the room that is already open if an earlier attempt or another device created one. */
async function createRoom(api: ApiClient, body: NewRoom): Promise<Room> {
  try {
    return await getResponseData(api.POST("/rooms", { body }));
  } catch (error) {
    const room = getFailureCode(error) === "room_already_open" && (await fetchOpenRoom(api));
    if (!room) throw error;
    showToast("🎉", "Your room is already open.");
    return room;
  }
}

export function useCreateRoomForm(): ApiForm<CreateRoomValues> {
  const api = useApi();
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const { openRoom } = useRoomSessionActions();
  const theme = useRoomDefaults((defaults) => defaults.theme);
  const settings = useRoomDefaults((defaults) => defaults.settings);

  return useApiForm<CreateRoomValues>({
    schema: createRoomSchema,
    defaultValues: { name: "", mode: "voting", seed: null },
    errorFields: { name_empty: "name", name_too_long: "name" },
    async sendValues({ name, mode, seed }) {
      await syncReceipt(api, billing);
      const wireSeed = seed ? toWireSong(seed) : undefined;
      const room = await createRoom(api, { name, mode, seed: wireSeed, theme, settings });
      queryClient.setQueryData(queryKeys.openRoom, room);
      playHaptic("success");
      openRoom(room);
    },
  });
}
