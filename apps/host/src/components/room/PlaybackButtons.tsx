import type { ComponentProps, ReactElement } from "react";
import { useDebounce } from "use-debounce";

import { IconButton, playHaptic } from "~/components/shared";
import { useIsPlaybackDevice } from "~/hooks/room/useIsPlaybackDevice";
import { usePlayback, useRoomActions } from "~/room/roomHooks";

/** A double tap, or a tap just as a song ends, must not skip the song that follows. */
const skipGuardMs = 600;

type ButtonStyleProps = Pick<ComponentProps<typeof IconButton>, "size" | "variant">;

export function PlayPauseButton(props: ButtonStyleProps): ReactElement {
  const { play, pause } = useRoomActions();
  const isPaused = usePlayback((state) => state.isPaused);
  const isLoading = usePlayback(({ status }) => status === "loading");
  return (
    <IconButton
      icon={isPaused ? "play" : "pause"}
      accessibilityLabel={isPaused ? "Play" : "Pause"}
      isBusy={isLoading}
      isDisabled={!useIsPlaybackDevice()}
      onPress={() => {
        playHaptic("selection");
        if (isPaused) play();
        else pause();
      }}
      {...props}
    />
  );
}

export function SkipButton({
  trackId,
  ...props
}: ButtonStyleProps & { trackId: string }): ReactElement {
  const { skip } = useRoomActions();
  const [settledTrackId] = useDebounce(trackId, skipGuardMs);
  return (
    <IconButton
      icon="play-skip-forward"
      accessibilityLabel="Skip"
      isDisabled={!useIsPlaybackDevice()}
      isInert={settledTrackId !== trackId}
      onPress={() => {
        playHaptic("impact");
        skip(trackId);
      }}
      {...props}
    />
  );
}
