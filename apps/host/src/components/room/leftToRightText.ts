const leftToRightMark = "\u200E";

/** Keeps the word order of an English sentence that starts with an Arabic or Hebrew name. */
export function markLeftToRight(sentence: string): string {
  return leftToRightMark + sentence;
}
