import { createHash } from "node:crypto";

import type { SongEntry } from "../../../src/services/music/subsonic/SubsonicSong";

export const mockAccount = { username: "maya", password: "pässword" };

type MethodHandler = (parameters: URLSearchParams) => object | Promise<object>;

/** A `fetch` function that acts as a library server with token authentication. */
export class MockSubsonicServer {
  /** Every request, whichever address it named. */
  readonly requests: URL[] = [];
  songs: SongEntry[] = [];
  version = "1.16.1";
  password = mockAccount.password;
  /** The error code with which the server refuses a token, or null if it accepts tokens. */
  tokenErrorCode: number | null = null;

  readonly handlers: Record<string, MethodHandler> = {
    ping: () => ({}),
    getUser: () => ({ user: { streamRole: true } }),
    getLicense: () => ({ license: { valid: true } }),
    getSong: (parameters) => {
      const song = this.songs.find(({ id }) => id === parameters.get("id"));
      return song ? { song } : createFailure(70);
    },
    search3: (parameters) => this.searchTitles(parameters),
  };

  constructor(public baseUrl = "https://music.test") {}

  /** Another path on the server's origin is a web page, and any other origin is unreachable. */
  readonly fetch: typeof fetch = async (input) => {
    const url = new URL(String(input));
    this.requests.push(url);
    if (url.origin !== new URL(this.baseUrl).origin) throw new TypeError(`fetch failed: ${url}`);
    const method = Object.keys(this.handlers).find((name) =>
      url.href.startsWith(`${this.baseUrl}/rest/${name}.view?`),
    );
    if (!method) return new Response("<html>Not found</html>", { status: 404 });
    const errorCode = this.getAuthenticationErrorCode(url.searchParams);
    const body = errorCode
      ? createFailure(errorCode)
      : await this.handlers[method]?.(url.searchParams);
    const envelope = { status: "ok", version: this.version, ...body };
    return new Response(JSON.stringify({ "subsonic-response": envelope }));
  };

  /** Matches title substrings only, as the weakest real servers do. */
  searchTitles(parameters: URLSearchParams): object {
    const query = parameters.get("query")?.toLowerCase() ?? "";
    const offset = Number(parameters.get("songOffset"));
    const song = this.songs
      .filter(({ title }) => String(title).toLowerCase().includes(query))
      .slice(offset, offset + Number(parameters.get("songCount")));
    return { searchResult3: song.length > 0 ? { song } : {} };
  }

  private getAuthenticationErrorCode(parameters: URLSearchParams): number | null {
    if (!parameters.has("u")) return 10;
    if (parameters.has("t") && this.tokenErrorCode !== null) return this.tokenErrorCode;
    const expectedToken = createHash("md5").update(`${this.password}${parameters.get("s")}`);
    const isPasswordCorrect =
      parameters.get("t") === expectedToken.digest("hex") ||
      parameters.get("p") === `enc:${Buffer.from(this.password).toString("hex")}`;
    return parameters.get("u") === mockAccount.username && isPasswordCorrect ? null : 40;
  }
}

export function createFailure(code: number): object {
  return { status: "failed", error: { code } };
}
