import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import {
  fallbackProblemMessages,
  playbackProblemMessages,
} from "~/components/room/playbackMessages";
import { Banner } from "~/components/shared";
import { useClaimPlayback } from "~/hooks/room/useClaimPlayback";
import { usePlayback, useRoomActions } from "~/room/roomHooks";

/** Says why the room is silent, with the action that can fix it. */
export function PlaybackBanner(): ReactElement | null {
  const router = useRouter();
  const { play } = useRoomActions();
  const claimPlayback = useClaimPlayback();
  const problem = usePlayback((state) => state.problem);
  const fallbackProblem = usePlayback((state) => (state.track ? null : state.fallbackProblem));

  if (problem === "otherDevice") {
    return (
      <Banner
        variant="info"
        icon="phone-portrait"
        message={playbackProblemMessages.otherDevice}
        action={{ title: "Play here", onPress: claimPlayback }}
      />
    );
  }
  if (problem) {
    return (
      <Banner
        key={problem}
        icon="warning"
        message={playbackProblemMessages[problem]}
        action={{ title: "Retry", onPress: play }}
      />
    );
  }
  if (!fallbackProblem) return null;
  return (
    <Banner
      icon="warning"
      message={fallbackProblemMessages[fallbackProblem]}
      action={{ title: "Change", onPress: () => router.navigate("/room/settings") }}
    />
  );
}
