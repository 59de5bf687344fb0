import { useIsSignedIn } from "~/providers/SessionProvider";

import { useMusicLinkStatus } from "./useMusicLinkStatus";

/** Returns the first screen of the only group of routes that the host may open now. */
export function useEntryRoute(): "/welcome" | "/link-music" | "/" {
  const isSignedIn = useIsSignedIn();
  const isMusicLinkRequired = useMusicLinkStatus() === "required";
  if (!isSignedIn) return "/welcome";
  return isMusicLinkRequired ? "/link-music" : "/";
}
