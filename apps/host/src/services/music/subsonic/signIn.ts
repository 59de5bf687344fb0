import { md5 } from "@noble/hashes/legacy.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import withTimeout from "p-timeout";

import { getMusicErrorCode, MusicError, type MusicErrorCode } from "../MusicError";
import type { LibraryLogin } from "../MusicService";
import { getBaseUrlCandidates, isLocalUrl } from "./libraryAddress";
import {
  createRequestUrl,
  readEnvelope,
  type RequestParameters,
  sendRequest,
  type SubsonicEnvelope,
  subsonicErrorCodes,
  toMusicError,
} from "./sendRequest";

const probeTimeoutMs = 5000;
// The wait for a preferred candidate once another has answered. TLS to a plain HTTP port can hang.
const preferredProbeTimeoutMs = 1000;

export interface SubsonicCredentials {
  baseUrl: string;
  /** The query parameters that authenticate a request: a token and its salt, or a password. */
  authentication: { u: string; t: string; s: string } | { u: string; p: string };
}

/** Finds the server behind `login.address` and the safest authentication that it accepts. */
export async function signIn(login: LibraryLogin, salt: string): Promise<SubsonicCredentials> {
  const baseUrl = await findBaseUrl(login.address);
  const username = login.username.trim();
  const needsConsent = baseUrl.startsWith("http:") && !login.isInsecurePasswordAllowed;
  const consentError = new MusicError("consent_required", "sign in: the scheme is plain http");

  // A token can be replayed, so it does not cross the internet unencrypted by default either.
  if (needsConsent && !isLocalUrl(baseUrl)) throw consentError;
  const token = bytesToHex(md5(utf8ToBytes(login.password + salt)));
  let authentication: SubsonicCredentials["authentication"] = { u: username, t: token, s: salt };
  let envelope = await sendPing(baseUrl, authentication);

  if (isTokenUnsupported(envelope)) {
    if (needsConsent) throw consentError;
    authentication = { u: username, p: `enc:${bytesToHex(utf8ToBytes(login.password))}` };
    envelope = await sendPing(baseUrl, authentication);
  }
  if (envelope.status !== "ok") throw toMusicError("ping", envelope);
  return { baseUrl, authentication };
}

/** Probes every candidate at once and without credentials: a Subsonic error identifies a server. */
async function findBaseUrl(address: string): Promise<string> {
  const candidates = getBaseUrlCandidates(address);
  const errorCodes = new Map<string, MusicErrorCode | null>();
  await new Promise<void>((resolve) => {
    const probes = candidates.map(async (baseUrl) => {
      const errorCode = await sendPing(baseUrl, {}).then(() => null, getMusicErrorCode);
      errorCodes.set(baseUrl, errorCode);
      if (errorCode === null)
        void withTimeout(Promise.all(probes), preferredProbeTimeoutMs, resolve);
    });
    void Promise.all(probes).then(() => resolve());
  });

  const baseUrl = candidates.find((candidate) => errorCodes.get(candidate) === null);
  if (baseUrl) return baseUrl;
  throw new MusicError(
    [...errorCodes.values()].includes("not_music_server") ? "not_music_server" : "network",
    `find library server: no Subsonic response, candidateCount=${candidates.length}`,
  );
}

function sendPing(baseUrl: string, parameters: RequestParameters): Promise<SubsonicEnvelope> {
  const url = createRequestUrl(baseUrl, "ping", parameters);
  return sendRequest(url, readEnvelope, { timeoutMs: probeTimeoutMs });
}

/** Tokens arrived in API 1.13. An older server reports the password parameter as missing. */
function isTokenUnsupported({ error, version }: SubsonicEnvelope): boolean {
  const { missingParameter, tokenUnsupported, mechanismUnsupported } = subsonicErrorCodes;
  if (error?.code === tokenUnsupported || error?.code === mechanismUnsupported) return true;
  const [major, minor = 0] = version.split(".").map(Number);
  return error?.code === missingParameter && major === 1 && minor < 13;
}
