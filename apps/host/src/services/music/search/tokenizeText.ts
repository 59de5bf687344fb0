// Letters that Unicode decomposition leaves whole, and the symbol that people type as a word.
const replacements: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
  "&": " and ",
};
const replacementPattern = new RegExp(`[${Object.keys(replacements).join("")}]`, "g");
const apostrophePattern = /['’‘ʼ`´]/g;
const combiningMarkPattern = /\p{M}/gu;
const wordPattern = /[\p{L}\p{N}]+/gu;
// Thai, kana and Han are written without spaces, so each of their characters is a token.
const unspacedCharacterPattern = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]/g;

/** Splits text into search tokens that ignore case, accents, apostrophes and punctuation. */
export function tokenizeText(text: string): string[] {
  const normalizedText = text
    .replace(apostrophePattern, "")
    .normalize("NFKD")
    .replace(combiningMarkPattern, "")
    .toLowerCase()
    .replace(replacementPattern, (character) => replacements[character] ?? character)
    .replace(unspacedCharacterPattern, " $& ");
  return normalizedText.match(wordPattern) ?? [];
}
