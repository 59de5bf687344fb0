import type { MusicService, PlaybackEvent } from "../../../src/services/music/MusicService";

/** Records a service's playback events, and lets a test wait for them in order. */
export class PlaybackRecorder {
  readonly events: PlaybackEvent[] = [];
  private nextIndex = 0;
  private notifyWaiter?: () => void;

  constructor(music: Pick<MusicService, "subscribeToPlayback">) {
    music.subscribeToPlayback((event) => {
      this.events.push(event);
      this.notifyWaiter?.();
    });
  }

  /** Returns the next event of `type`, or an earlier `error` event, which ends the song. */
  async waitForEvent(type: PlaybackEvent["type"]): Promise<PlaybackEvent> {
    for (;;) {
      const event = this.events[this.nextIndex];
      if (!event) {
        await new Promise<void>((resolve) => (this.notifyWaiter = resolve));
        continue;
      }
      this.nextIndex += 1;
      if (event.type === type || event.type === "error") return event;
    }
  }
}
