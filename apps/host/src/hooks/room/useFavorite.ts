import { useQuery, useQueryClient } from "@tanstack/react-query";

import { playHaptic } from "~/components/shared";
import { queryKeys } from "~/api/queryKeys";
import { useServices } from "~/providers/ServicesProvider";

import { useRoomMutation } from "./useRoomMutation";

interface Favorite {
  /** True from the moment of the press, and false again if the music service fails. */
  isFavorite: boolean;
  addFavorite: () => void;
}

function getQueryKey(catalogId: string): string[] {
  return [...queryKeys.library, "favorite", catalogId];
}

export function useFavorite(catalogId: string): Favorite {
  const { music } = useServices();
  const queryClient = useQueryClient();
  const { data: isStored = false } = useQuery({
    queryKey: getQueryKey(catalogId),
    queryFn: () => music.isFavorite(catalogId),
  });
  // The id is the mutation's input, so that Retry stars the same song after the track changes.
  const mutation = useRoomMutation("Couldn't save that favorite.", async (starredId: string) => {
    playHaptic("impact");
    await music.addFavorite(starredId);
    await queryClient.cancelQueries({ queryKey: getQueryKey(starredId) });
    queryClient.setQueryData(getQueryKey(starredId), true);
  });

  return {
    isFavorite: isStored || (mutation.isPending && mutation.variables === catalogId),
    addFavorite: () => mutation.mutate(catalogId),
  };
}
