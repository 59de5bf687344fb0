import type {
  PlaybackErrorCode,
  PlaybackEvent,
  PlaybackListener,
  PlaybackProgress,
} from "../MusicService";

export class PlaybackEmitter {
  private readonly listeners = new Set<PlaybackListener>();

  /** Returns the function that removes the listener. */
  addListener(listener: PlaybackListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitProgress(type: Exclude<PlaybackEvent["type"], "error">, progress: PlaybackProgress): void {
    const { catalogId, positionMs, durationMs } = progress;
    this.emitEvent({ type, catalogId, positionMs, durationMs });
  }

  emitError(code: PlaybackErrorCode, { catalogId, positionMs }: PlaybackProgress): void {
    this.emitEvent({ type: "error", catalogId, positionMs, code });
  }

  private emitEvent(event: PlaybackEvent): void {
    for (const listener of [...this.listeners]) listener(event);
  }
}
