import { format } from "date-fns";

/** The caps that the app advertises. A room's actual cap comes from the server. */
export const freeRoomCap = 8;
export const passRoomCap = 150;

export function formatPassExpiry(passExpiresAt: string | null): string {
  return passExpiresAt ? `Active until ${format(passExpiresAt, "PP")}` : "Active";
}
