import { execFile } from "node:child_process";

import { ScriptedAudioOutput } from "./ScriptedAudioOutput";

const statusIntervalMs = 100;
const sampleRateHz = 1000;

/** An `AudioOutput` for Node. ffmpeg decodes each source, and a timer advances the position. */
export class DecodingAudioOutput extends ScriptedAudioOutput {
  private timer?: ReturnType<typeof setInterval>;
  private loadCount = 0;

  override replace(source: { uri: string }): void {
    super.replace(source);
    this.loadCount += 1;
    const loadIndex = this.loadCount;
    const options = `-v error -ac 1 -ar ${sampleRateHz} -f u8 -`.split(" ");
    execFile("ffmpeg", ["-i", source.uri, ...options], { encoding: "buffer" }, (error, samples) => {
      if (loadIndex !== this.loadCount) return;
      if (error) this.emitStatus({ error: "decode source: ffmpeg failed" });
      else this.finishLoading(samples.length / sampleRateHz);
    });
  }

  override play(): void {
    super.play();
    clearInterval(this.timer);
    this.timer = setInterval(() => this.advancePosition(), statusIntervalMs);
  }

  override pause(): void {
    super.pause();
    clearInterval(this.timer);
    queueMicrotask(() => this.emitStatus());
  }

  private advancePosition(): void {
    if (!this.isLoaded) return;
    this.currentTime = Math.min(this.currentTime + statusIntervalMs / 1000, this.duration);
    const didJustFinish = this.currentTime === this.duration;
    if (didJustFinish) clearInterval(this.timer);
    this.emitStatus({ didJustFinish, playing: !didJustFinish });
  }
}
