import { MusicError } from "../MusicError";
import type { Playlist } from "../MusicService";
import {
  createRequestUrl,
  readEnvelope,
  type RequestOptions,
  type RequestParameters,
  sendRequest,
  toMusicError,
} from "./sendRequest";
import type { SubsonicCredentials } from "./signIn";
import { type SongEntry, type SubsonicSong, toSubsonicSong } from "./SubsonicSong";

/** The response fields that this client reads. Servers omit an empty array or object. */
interface ResponseBody {
  user?: { streamRole?: boolean };
  license?: { valid?: boolean };
  song?: SongEntry;
  searchResult3?: { song?: SongEntry[] };
  randomSongs?: { song?: SongEntry[] };
  playlist?: { entry?: SongEntry[] };
  playlists?: { playlist?: { id: string | number; name: string | number; songCount?: number }[] };
}

/** The operations of the Subsonic protocol that the app uses. */
export class SubsonicClient {
  constructor(readonly credentials: SubsonicCredentials) {}

  async sendPing(): Promise<void> {
    await this.callMethod("ping");
  }

  async canStream(): Promise<boolean> {
    const [{ user }, { license }] = await Promise.all([
      this.callMethod("getUser", { username: this.credentials.authentication.u }),
      this.callMethod("getLicense"),
    ]);
    return user?.streamRole !== false && license?.valid !== false;
  }

  /** An empty `query` pages through the whole catalog. */
  async searchSongs(
    parameters: { query: string; songCount: number; songOffset: number },
    options?: RequestOptions,
  ): Promise<SubsonicSong[]> {
    const songParameters = { ...parameters, artistCount: 0, albumCount: 0 };
    const { searchResult3 } = await this.callMethod("search3", songParameters, options);
    return (searchResult3?.song ?? []).map(toSubsonicSong);
  }

  async getSong(id: string): Promise<SubsonicSong> {
    return toSubsonicSong(await this.getSongEntry(id));
  }

  async isStarred(id: string): Promise<boolean> {
    return Boolean((await this.getSongEntry(id)).starred);
  }

  async starSong(id: string): Promise<void> {
    await this.callMethod("star", { id });
  }

  async getRandomSongs(size: number): Promise<SubsonicSong[]> {
    const { randomSongs } = await this.callMethod("getRandomSongs", { size });
    return (randomSongs?.song ?? []).map(toSubsonicSong);
  }

  async getPlaylists(): Promise<Playlist[]> {
    const { playlists } = await this.callMethod("getPlaylists");
    return (playlists?.playlist ?? []).map(({ id, name, songCount = 0 }) => ({
      playlistId: String(id),
      name: String(name),
      songCount,
    }));
  }

  async getPlaylistSongs(id: string): Promise<SubsonicSong[]> {
    const { playlist } = await this.callMethod("getPlaylist", { id });
    return (playlist?.entry ?? []).map(toSubsonicSong);
  }

  async createPlaylist(name: string, songIds: string[]): Promise<void> {
    await this.callMethod("createPlaylist", {}, { form: { name, songId: songIds } });
  }

  getCoverArt(coverArtId: string, sizePx: number): Promise<Blob> {
    return sendRequest(this.getCoverArtUrl(coverArtId, sizePx), async (response) => {
      if (response.headers.get("Content-Type")?.startsWith("image/")) return response.blob();
      throw toMusicError("getCoverArt", await readEnvelope(response));
    });
  }

  /** The URL carries credentials. */
  getCoverArtUrl(coverArtId: string, sizePx: number): string {
    return this.createUrl("getCoverArt", { id: coverArtId, size: sizePx });
  }

  /** The URL carries credentials. */
  getStreamUrl(id: string, format: "raw" | "mp3"): string {
    return this.createUrl("stream", { id, format });
  }

  private async getSongEntry(id: string): Promise<SongEntry> {
    const { song } = await this.callMethod("getSong", { id });
    if (!song) throw new MusicError("not_found", `getSong: id=${id}: response has no song`);
    return song;
  }

  private async callMethod(
    method: string,
    parameters: RequestParameters = {},
    options?: RequestOptions,
  ): Promise<ResponseBody> {
    const envelope = await sendRequest(this.createUrl(method, parameters), readEnvelope, options);
    if (envelope.status !== "ok") throw toMusicError(method, envelope);
    return envelope as ResponseBody;
  }

  private createUrl(method: string, parameters: RequestParameters): string {
    const { baseUrl, authentication } = this.credentials;
    return createRequestUrl(baseUrl, method, { ...authentication, ...parameters });
  }
}
