/** The plain-text form of `<bdi>`: right-to-left `text` cannot reorder the sentence around it. */
export function isolateText(text: string): string {
  return /[\u0590-\u08ff]/.test(text) ? `\u2068${text}\u2069` : text;
}
