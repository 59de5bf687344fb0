import type { RoomClient, RoomState } from "@aux-populi/room-client";

import type { Advance } from "./localOrder";

const positionReportIntervalMs = 5_000;
const reportRetryDelayMs = 1_000;

/** What the server must be told about the player. */
export interface PlayerReport {
  trackId: string | undefined;
  /** True while a track loads and in an idle room that is not paused. */
  isPlaying: boolean;
  isAudible: boolean;
  positionMs: number;
  durationMs: number;
}

export interface PlaybackReporterListener {
  onAdvanceAcknowledged: (advance: Advance) => void;
  /** Called when the next command can be sent. */
  onReady: () => void;
}

/**
 * Tells the server what the phone played: first each advance, then the player's state.
 * One command is in flight at a time, so a failed one is never overtaken.
 */
export class PlaybackReporter {
  private lastReport: (PlayerReport & { sentAt: number }) | null = null;
  private isSending = false;
  private retryAt = 0;

  constructor(
    private readonly client: RoomClient,
    private readonly listener: PlaybackReporterListener,
  ) {}

  /** Makes the next call report the whole state, as the server may have missed some of it. */
  resetReports(): void {
    this.lastReport = null;
    this.retryAt = 0;
  }

  /** Sends the one command that is due, if any. Safe to call at any rate. */
  sendDueReport(state: RoomState, advance: Advance | undefined, report: PlayerReport): void {
    if (this.isSending || Date.now() < this.retryAt) return;
    if (advance) {
      void this.runCommand(() => this.sendAdvance(advance));
    } else if (this.isStateReportDue(state, report)) {
      void this.runCommand(() => this.sendReport(report.isPlaying ? "play" : "pause", report));
    } else if (this.isPositionReportDue(state, report)) {
      void this.runCommand(() => this.sendReport("position", report));
    }
  }

  private isStateReportDue({ room }: RoomState, report: PlayerReport): boolean {
    const last = this.lastReport;
    const isServerInAgreement = room.isPlaying === report.isPlaying;
    // Until audio starts there is no position to report.
    if (report.isPlaying && !report.isAudible && isServerInAgreement) return false;
    return (
      !last ||
      last.trackId !== report.trackId ||
      last.isPlaying !== report.isPlaying ||
      last.isAudible !== report.isAudible ||
      (!isServerInAgreement && Date.now() - last.sentAt >= positionReportIntervalMs)
    );
  }

  private isPositionReportDue({ battle }: RoomState, report: PlayerReport): boolean {
    const last = this.lastReport;
    if (!last || !report.isAudible) return false;
    const closingPositionMs = (battle?.status === "open" ? battle.closingPositionMs : null) ?? -1;
    return (
      Math.abs(report.positionMs - last.positionMs) >= positionReportIntervalMs ||
      (last.positionMs < closingPositionMs && closingPositionMs <= report.positionMs)
    );
  }

  private async sendAdvance(advance: Advance): Promise<void> {
    const { endedTrackId, reason, startedTrack } = advance;
    this.lastReport = null;
    await this.client.sendCommand("skip", {
      endedTrackId,
      reason,
      startedTrackId: startedTrack?.id,
    });
    this.listener.onAdvanceAcknowledged(advance);
  }

  private async sendReport(
    type: "play" | "pause" | "position",
    report: PlayerReport,
  ): Promise<void> {
    const { trackId, positionMs, durationMs } = report;
    this.lastReport = { ...report, sentAt: Date.now() };
    const payload = trackId ? { trackId, positionMs, durationMs: durationMs || undefined } : {};
    await this.client.sendCommand(type, payload);
  }

  private async runCommand(sendCommand: () => Promise<void>): Promise<void> {
    this.isSending = true;
    try {
      await sendCommand();
    } catch {
      this.lastReport = null;
      this.retryAt = Date.now() + reportRetryDelayMs;
    }
    this.isSending = false;
    this.listener.onReady();
  }
}
