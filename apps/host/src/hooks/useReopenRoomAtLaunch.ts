import { usePathname, useRouter } from "expo-router";
import { useEffect, useState } from "react";

import { useIsRoomOpen } from "./useIsRoomOpen";

/** Shows the room that was running when the app last closed, unless a link opened another route. */
export function useReopenRoomAtLaunch(): void {
  const router = useRouter();
  const isRoomOpen = useIsRoomOpen();
  const pathname = usePathname();
  const [shouldReopen] = useState(isRoomOpen && pathname === "/");
  useEffect(() => {
    if (shouldReopen) router.navigate("/room");
  }, [shouldReopen, router]);
}
