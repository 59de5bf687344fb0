import { useQuery } from "@tanstack/react-query";

import { useServices } from "~/providers/ServicesProvider";
import type { LibraryLogin } from "~/services/music/MusicService";

export function useLinkedServer(): Pick<LibraryLogin, "address" | "username"> | null {
  const { music } = useServices();
  const { data } = useQuery({
    queryKey: ["music", "linkedServer"],
    queryFn: () => music.getLinkedServer(),
  });
  return data ?? null;
}
