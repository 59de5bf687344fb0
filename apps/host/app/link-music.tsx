import type { ReactElement } from "react";

import { AccessCheck } from "~/components/music/AccessCheck";
import { AccessProblem } from "~/components/music/AccessProblem";
import { LibraryServerForm } from "~/components/music/LibraryServerForm";
import { PermissionDenied } from "~/components/music/PermissionDenied";
import { PermissionRequest } from "~/components/music/PermissionRequest";
import { useMusicAccess } from "~/hooks/useMusicAccess";
import { useServices } from "~/providers/ServicesProvider";

export default function LinkMusicScreen(): ReactElement {
  const { linkMethod } = useServices().music;
  const query = useMusicAccess();
  const { access } = query;

  if (access === undefined || access === "ready") return <AccessCheck />;
  if (access === "noSubscription" || access === "unreachable") {
    return <AccessProblem problem={access} query={query} />;
  }
  if (linkMethod === "libraryServer") return <LibraryServerForm query={query} />;
  if (access === "denied") return <PermissionDenied query={query} />;
  return <PermissionRequest query={query} />;
}
