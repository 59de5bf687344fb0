export const roomCodeLength = 6;

const joinAddressPattern = /\/r\/([^/?#]*)/i;
/** Upper case only, so that a word such as "thanks" is not taken for a code. */
const codeInSentencePattern = /\b([A-HJ-NP-Z2-9]{6})\b/;

/** Extracts the room code from `input`: a code in any case and spacing, a join address or a message. */
export function parseRoomCode(input: string): string {
  // NFKC converts the full-width characters of East Asian keyboards.
  const text = input.normalize("NFKC");
  const code = (joinAddressPattern.exec(text) ?? codeInSentencePattern.exec(text))?.[1] ?? text;
  return code
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, "")
    .slice(0, roomCodeLength);
}
