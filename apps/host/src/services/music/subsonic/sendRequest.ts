import { MusicError, type MusicErrorCode } from "../MusicError";

const defaultTimeoutMs = 10_000;

/** The envelope of every JSON response. A failure arrives with HTTP status 200 as well. */
export interface SubsonicEnvelope {
  status: "ok" | "failed";
  version: string;
  error?: { code: number };
}

export type RequestParameters = Record<string, string | number | readonly string[]>;

export interface RequestOptions {
  timeoutMs?: number;
  /** Sent as a POST body, for lists that are too long for a URL. */
  form?: RequestParameters;
}

export const subsonicErrorCodes = {
  missingParameter: 10,
  wrongCredentials: 40,
  tokenUnsupported: 41,
  mechanismUnsupported: 42,
  notFound: 70,
} as const;

const musicErrorCodes: Record<number, MusicErrorCode> = {
  [subsonicErrorCodes.wrongCredentials]: "unauthorized",
  [subsonicErrorCodes.tokenUnsupported]: "unauthorized",
  [subsonicErrorCodes.mechanismUnsupported]: "unauthorized",
  [subsonicErrorCodes.notFound]: "not_found",
};

// Older servers refuse a client that names a later version than their own.
const commonParameters = { v: "1.10.2", c: "aux-populi", f: "json" };

export function createRequestUrl(
  baseUrl: string,
  method: string,
  parameters: RequestParameters,
): string {
  return `${baseUrl}/rest/${method}.view?${encodeParameters({ ...commonParameters, ...parameters })}`;
}

/** Sends a request and reads its response within one timeout. */
export async function sendRequest<Result>(
  url: string,
  readResponse: (response: Response) => Promise<Result>,
  { timeoutMs = defaultTimeoutMs, form }: RequestOptions = {},
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const formInit = form && {
    method: "POST",
    headers: { "Content-Type": "application/x-www-form-urlencoded" },
    body: encodeParameters(form),
  };
  try {
    return await readResponse(await fetch(url, { ...formInit, signal: controller.signal }));
  } catch (error) {
    if (error instanceof MusicError) throw error;
    // The original error is dropped because its message can quote the URL and its credentials.
    throw new MusicError("network", `send library request: no response, timeoutMs=${timeoutMs}`);
  } finally {
    clearTimeout(timer);
  }
}

/** Returns the envelope, whether it reports success or failure. */
export async function readEnvelope(response: Response): Promise<SubsonicEnvelope> {
  const envelope = parseEnvelope(await response.text());
  if (envelope) return envelope;
  // A reverse proxy responds with one of these statuses while the server behind it is down.
  const isGatewayError = [502, 503, 504].includes(response.status);
  throw new MusicError(
    isGatewayError ? "network" : "not_music_server",
    `read library response: status=${response.status}: body is not a Subsonic response`,
  );
}

/** Omits the server's own message, which can quote request parameters. */
export function toMusicError(method: string, envelope: SubsonicEnvelope): MusicError {
  const code = envelope.error?.code ?? 0;
  return new MusicError(musicErrorCodes[code] ?? "rejected", `${method}: errorCode=${code}`);
}

function parseEnvelope(body: string): SubsonicEnvelope | undefined {
  try {
    return (JSON.parse(body) as { "subsonic-response"?: SubsonicEnvelope })["subsonic-response"];
  } catch {
    return undefined;
  }
}

function encodeParameters(parameters: RequestParameters): string {
  const pairs = Object.entries(parameters).flatMap(([name, values]) =>
    [values].flat().map((value) => [name, String(value)]),
  );
  return new URLSearchParams(pairs).toString();
}
