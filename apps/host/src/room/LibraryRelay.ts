import type { ApiClient, ArtworkRequest, RoomEvent, SearchRequest } from "@aux-populi/api";
import type { RoomClient } from "@aux-populi/room-client";
import createLimiter, { type Limit } from "p-limit";

import type { MusicService } from "~/services/music/MusicService";
import { toWireSong } from "~/services/music/toWireSong";

export const maxConcurrentSearchCount = 4;
/** Covers share the Wi-Fi with the audio stream. */
export const maxConcurrentArtworkCount = 3;
/** A request behind a longer backlog would time out on the server before it was answered. */
const maxPendingRequestCount = 200;

export interface LibraryRelayOptions {
  roomId: string;
  client: RoomClient;
  api: ApiClient;
  music: MusicService;
}

/** Answers the guests' searches and cover requests from the host's library. */
export class LibraryRelay {
  private readonly searchLimiter = createLimiter(maxConcurrentSearchCount);
  private readonly artworkLimiter = createLimiter(maxConcurrentArtworkCount);

  constructor(private readonly options: LibraryRelayOptions) {}

  handleEvent(event: RoomEvent): void {
    if (event.type === "searchRequest") {
      scheduleAnswer(this.searchLimiter, () => this.answerSearch(event.payload));
    } else if (event.type === "artworkRequest") {
      scheduleAnswer(this.artworkLimiter, () => this.uploadArtwork(event.payload));
    }
  }

  close(): void {
    this.searchLimiter.clearQueue();
    this.artworkLimiter.clearQueue();
  }

  private async answerSearch({ searchId, term }: SearchRequest): Promise<void> {
    const { client, music } = this.options;
    const result = await music.search(term).then(
      (songs) => ({ songs: songs.map(toWireSong) }),
      () => ({ songs: [], hasFailed: true }),
    );
    await client.sendCommand("searchResult", { searchId, ...result });
  }

  private async uploadArtwork({ artworkId, catalogId, size }: ArtworkRequest): Promise<void> {
    const { api, music, roomId } = this.options;
    const form = new FormData();
    form.append("image", await music.getArtwork(catalogId, size), "cover");
    await api.PUT("/artwork/{roomId}/{artworkId}", {
      params: { path: { roomId, artworkId }, query: { size } },
      // The generated type describes a binary part as a string. The serializer supplies the part.
      body: { image: "" },
      bodySerializer: () => form,
    });
  }
}

// The server times out a request that gets no answer, and the guest's page offers a retry.
function scheduleAnswer(limiter: Limit, sendAnswer: () => Promise<void>): void {
  if (limiter.pendingCount < maxPendingRequestCount) limiter(sendAnswer).catch(() => undefined);
}
