import { randomUUID } from "node:crypto";

import {
  createApiClient,
  getResponseData,
  type ApiClient,
  type ArtworkRequest,
  type EnqueueKind,
  type NewRoom,
  type Room,
  type RoomEvent,
  type SearchRequest,
  type SkipReason,
  type Song,
} from "@aux-populi/api";

import { catalog, getSong, readCover } from "./catalog";
import { SocketMember } from "./SocketMember";

export interface SocketHostOptions extends Partial<NewRoom> {
  hasPass?: boolean;
}

/** A host without the app. It answers search and artwork requests from `songs`. */
export class SocketHost extends SocketMember {
  songs: Song[] = catalog;
  shouldAnswerSearches = true;
  readonly code: string;

  private constructor(
    serverUrl: string,
    token: string,
    readonly api: ApiClient,
    readonly room: Room,
  ) {
    super({ serverUrl, code: room.code, token, deviceId: "socket-host" });
    this.code = room.code;
  }

  /** Registers a new account and opens its room. */
  static async openRoom(
    serverUrl: string,
    { hasPass, ...newRoom }: SocketHostOptions = {},
  ): Promise<SocketHost> {
    const credentials = { email: `${randomUUID()}@example.com`, password: "party-time" };
    const { token } = await getResponseData(
      createApiClient({ baseUrl: serverUrl }).POST("/auth/register", { body: credentials }),
    );
    const api = createApiClient({ baseUrl: serverUrl, getToken: () => token });
    if (hasPass) {
      const passExpiresAt = new Date(Date.now() + 365 * 24 * 3_600_000);
      await api.POST("/account/receipt", {
        body: { receipt: `dev-pass:${passExpiresAt.toISOString()}` },
      });
    }
    const room = await getResponseData(
      api.POST("/rooms", { body: { name: "Rooftop Friday", mode: "voting", ...newRoom } }),
    );
    return new SocketHost(serverUrl, token, api, room).waitUntilOnline();
  }

  async enqueueSong(title: string, kind: EnqueueKind = "pick"): Promise<void> {
    await this.client.sendCommand("enqueue", { song: getSong(title), kind });
  }

  async reportPosition(positionMs: number): Promise<void> {
    await this.client.sendCommand("position", {
      trackId: await this.waitForCurrentTrackId(),
      positionMs,
    });
  }

  async advanceTrack(reason: SkipReason = "ended"): Promise<void> {
    await this.client.sendCommand("skip", {
      endedTrackId: await this.waitForCurrentTrackId(),
      reason,
    });
  }

  async kickGuest(name: string): Promise<void> {
    const guest = await this.waitForValue(({ roomState }) =>
      Object.values(roomState?.guests ?? {}).find((candidate) => candidate.name === name),
    );
    await this.client.sendCommand("kick", { guestId: guest.id });
  }

  async getDisplayUrl(): Promise<string> {
    const access = await getResponseData(
      this.api.POST("/rooms/{code}/display-token", { params: { path: { code: this.code } } }),
    );
    return access.displayUrl;
  }

  async endRoom(): Promise<void> {
    await this.api.DELETE("/rooms/{code}", { params: { path: { code: this.code } } });
  }

  // A reply can fail when the test ends the room first. The guest's side of the test reports any other failure.
  protected override handleEvent(event: RoomEvent): void {
    if (event.type === "searchRequest") this.answerSearch(event.payload).catch(() => undefined);
    if (event.type === "artworkRequest") this.uploadCover(event.payload).catch(() => undefined);
  }

  private waitForCurrentTrackId(): Promise<string> {
    return this.waitForValue(({ roomState }) => roomState?.room.nowPlayingId);
  }

  private async answerSearch({ searchId, term }: SearchRequest): Promise<void> {
    if (!this.shouldAnswerSearches) return;
    const matches = this.songs.filter(({ title, artist }) =>
      `${title} ${artist}`.toLowerCase().includes(term.toLowerCase()),
    );
    await this.client.sendCommand("searchResult", {
      searchId,
      hasFailed: false,
      songs: matches.slice(0, 25),
    });
  }

  private async uploadCover({ artworkId, size }: ArtworkRequest): Promise<void> {
    const form = new FormData();
    form.append("image", readCover(artworkId), "cover");
    await this.api.PUT("/artwork/{roomId}/{artworkId}", {
      params: { path: { roomId: this.room.id, artworkId }, query: { size } },
      body: { image: "" },
      bodySerializer: () => form,
    });
  }
}
