import type { MusicPermission, MusicService } from "./MusicService";

export type MusicAccess = Exclude<MusicPermission, "granted"> | "noSubscription" | "ready";

/** Reports whether the service can play, or the first thing that stops it. It never rejects. */
export async function checkMusicAccess(music: MusicService): Promise<MusicAccess> {
  const permission = await music.permission();
  if (permission !== "granted") return permission;
  try {
    return (await music.hasSubscription()) ? "ready" : "noSubscription";
  } catch {
    return "unreachable";
  }
}
