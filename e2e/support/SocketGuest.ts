import { createApiClient, getResponseData } from "@aux-populi/api";

import { SocketMember } from "./SocketMember";

export class SocketGuest extends SocketMember {
  static async join(serverUrl: string, code: string, name: string): Promise<SocketGuest> {
    const { sessionToken } = await getResponseData(
      createApiClient({ baseUrl: serverUrl }).POST("/rooms/{code}/join", {
        params: { path: { code } },
        body: { name },
      }),
    );
    return new SocketGuest({ serverUrl, code, token: sessionToken }).waitUntilOnline();
  }

  /** Searches for `title` and requests the first result that has it. */
  async requestSong(title: string): Promise<void> {
    const { search } = await this.client.sendCommand("search", { term: title.slice(0, 100) });
    const result = search?.results.find((song) => song.title === title);
    if (!result) throw new Error(`request song: no search result has title="${title}"`);
    await this.client.sendCommand("request", { catalogId: result.catalogId });
  }

  /** Votes in the battle if the track is in one, and in the queue otherwise. */
  async voteForSong(title: string): Promise<void> {
    const track = await this.waitForTrack(title);
    const battleId = track.status === "battling" ? this.getState().battle?.id : undefined;
    await this.client.castVote({ trackId: track.id, isVoted: true, battleId });
  }
}
