import { getFailureCode, type FailureCode, type Track } from "@aux-populi/api";
import { catalog } from "@aux-populi/e2e/support/catalog";
import type { SocketGuest } from "@aux-populi/e2e/support/SocketGuest";
import { getQueue, modes, type RoomClient } from "@aux-populi/room-client";

import type { LiveParty } from "./LiveParty";
import type { SeededRandom } from "./SeededRandom";

const guestCount = 6;

/** What the rules answer to a command that is random, or that crosses another change. */
const expectedRejections: FailureCode[] = [
  "song_queued",
  "song_playing",
  "request_limit_reached",
  "track_not_found",
  "track_not_queued",
  "voting_disabled",
  "battle_closed",
];

/** The random commands of a simulated party's guests and host. */
export class PartyActions {
  /** The tracks that a withdrawal, a removal or a kick may have taken out of the queue. */
  readonly removedTrackIds = new Set<string>();
  private readonly guests: SocketGuest[] = [];
  private joinCount = 0;

  constructor(
    private readonly party: LiveParty,
    private readonly random: SeededRandom,
  ) {}

  async fillRoom(): Promise<void> {
    while (this.guests.length < guestCount) {
      this.guests.push(await this.party.joinGuest(`Guest ${++this.joinCount}`));
    }
  }

  async requestSong(): Promise<void> {
    const { client } = this.pickGuest();
    const term = this.random.pickItem(catalog)!.title.slice(0, 100);
    // While the host is offline a search finds only the songs that the room has seen.
    const { search } = await client.sendCommand("search", { term });
    const catalogId = search?.results[0]?.catalogId;
    if (catalogId) await tolerateRejection(client.sendCommand("request", { catalogId }));
  }

  async castVote(): Promise<void> {
    const guest = this.pickGuest();
    const { battle } = guest.getState();
    const trackIds = battle
      ? [battle.trackAId, battle.trackBId]
      : getQueue(guest.getState()).map((track) => track.id);
    const trackId = this.random.pickItem(trackIds);
    if (!trackId) return;
    const isVoted = this.random.hasChance(85);
    await tolerateRejection(guest.client.castVote({ trackId, isVoted, battleId: battle?.id }));
  }

  async withdrawTrack(): Promise<void> {
    const guest = this.pickGuest();
    const trackId = this.random.pickItem(getOwnTracks(guest))?.id;
    if (!trackId) return;
    const isAccepted = await tolerateRejection(guest.client.sendCommand("withdraw", { trackId }));
    if (isAccepted) this.removedTrackIds.add(trackId);
  }

  async kickGuest(): Promise<void> {
    const guest = this.guests.splice(this.random.getInteger(guestCount), 1)[0]!;
    for (const track of getOwnTracks(guest)) this.removedTrackIds.add(track.id);
    await this.getHostClient().sendCommand("kick", { guestId: guest.getState().viewer.guestId! });
    await this.fillRoom();
  }

  async removeTrack(): Promise<void> {
    const trackId = this.random.pickItem(this.party.phone.getPlaybackState().upcomingTracks)?.id;
    if (!trackId) return;
    const removal = this.getHostClient().sendCommand("remove", { trackId });
    if (await tolerateRejection(removal)) this.removedTrackIds.add(trackId);
  }

  async enqueueHostSong(): Promise<void> {
    const { catalogId } = this.random.pickItem(catalog)!;
    const kind = this.random.hasChance(50) ? "seed" : "pick";
    await tolerateRejection(this.party.enqueueSongs([catalogId], kind));
  }

  async changeMode(): Promise<void> {
    await this.getHostClient().sendCommand("modeChange", { mode: this.random.pickItem(modes)! });
  }

  async setFallback(isFallbackEnabled: boolean): Promise<void> {
    await this.getHostClient().sendCommand("settings", { isFallbackEnabled });
  }

  private pickGuest(): SocketGuest {
    return this.random.pickItem(this.guests)!;
  }

  private getHostClient(): RoomClient {
    return this.party.phone.session.client;
  }
}

function getOwnTracks(guest: SocketGuest): Track[] {
  const { tracks, viewer } = guest.getState();
  return Object.values(tracks).filter(
    ({ requestedBy, status }) =>
      requestedBy === viewer.guestId && (status === "queued" || status === "battling"),
  );
}

/** Resolves with whether the server accepted the command. */
async function tolerateRejection(command: Promise<unknown>): Promise<boolean> {
  try {
    await command;
    return true;
  } catch (error) {
    if (expectedRejections.includes(getFailureCode(error))) return false;
    throw error;
  }
}
