import type { Mode } from "@aux-populi/api";

export const modeLabels: Record<Mode, { name: string; emoji: string; description: string }> = {
  voting: { name: "Voting", emoji: "🗳️", description: "The most votes plays next." },
  battle: { name: "Battle", emoji: "🥊", description: "Two songs face off. Winner stays on." },
  jukebox: { name: "Jukebox", emoji: "💿", description: "First come, first played." },
};

export const modes = Object.keys(modeLabels) as Mode[];

/** Formats 88_000 as "1:28". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(Math.floor(durationMs / 1000), 0);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}

/** Formats a duration as "21 min" or "2 h 5 min", and never as less than "1 min". */
export function formatMinutes(durationMs: number): string {
  const totalMinutes = Math.max(Math.round(durationMs / 60_000), 1);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(" ");
}

/** Formats a count with a regular English noun: "1 guest", "6 guests". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

export function formatStreak(streak: number): string {
  return `🔥×${streak}`;
}

/** Returns the first code point of `name` in upper case, for an avatar. */
export function getInitial(name: string): string {
  return ([...name][0] ?? "").toUpperCase();
}

const rightToLeftPattern = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/**
 * The plain-text form of `<bdi>`: right-to-left `text` cannot reorder the English sentence around
 * it. The leading left-to-right mark sets the direction of a sentence that starts with `text`.
 */
export function isolateText(text: string): string {
  return rightToLeftPattern.test(text) ? `\u200e\u2068${text}\u2069` : text;
}
