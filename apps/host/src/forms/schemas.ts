import { modes } from "@aux-populi/room-client";
import { countGraphemes } from "unicode-segmenter/grapheme";
import { z } from "zod";

import { getCodeMessage } from "~/api/failureMessages";
import type { LibrarySong } from "~/services/music/MusicService";

// These rules save a round trip for common mistakes. The server's rules decide.

export const maxRoomNameLength = 40;
const minPasswordLength = 8;

/** Counts as the server does: an emoji or a letter with its accents is one character. */
export function countNameCharacters(name: string): number {
  return countGraphemes(name.trim());
}

const email = z
  .string()
  .trim()
  .regex(/^[^\s@]+@[^\s@]+$/, getCodeMessage("invalid_email"));

const newPassword = z.string().min(minPasswordLength, getCodeMessage("password_too_short"));

export const signInSchema = z.object({
  email,
  password: z.string().min(1, "Enter your password."),
});

export const createAccountSchema = z.object({ email, password: newPassword });

export const resetRequestSchema = z.object({ email });

export const resetConfirmationSchema = z.object({
  resetCode: z.string().regex(/^[\s-]*(\d[\s-]*){6}$/, "Enter the 6 digits from the email."),
  password: newPassword,
});

export const createRoomSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, getCodeMessage("name_empty"))
    .refine(
      (name) => countNameCharacters(name) <= maxRoomNameLength,
      getCodeMessage("name_too_long"),
    ),
  mode: z.enum(modes),
  seed: z.custom<LibrarySong>().nullable(),
});

export type CredentialValues = z.infer<typeof signInSchema>;
export type ResetRequestValues = z.infer<typeof resetRequestSchema>;
export type ResetConfirmationValues = z.infer<typeof resetConfirmationSchema>;
export type CreateRoomValues = z.infer<typeof createRoomSchema>;
