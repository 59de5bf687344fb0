export const roomCodeLength = 6;

/** Extracts the room code from `input`: a code in any case and spacing, or a join address. */
export function parseRoomCode(input: string): string {
  // NFKC converts the full-width characters of East Asian keyboards.
  const text = input.normalize("NFKC").toUpperCase();
  const code = /\/R\/([^/?#]*)/.exec(text)?.[1] ?? text;
  return code.replace(/[^A-Z0-9]/g, "").slice(0, roomCodeLength);
}
