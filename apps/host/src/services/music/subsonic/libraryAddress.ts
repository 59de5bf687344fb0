import { MusicError } from "../MusicError";

const schemePattern = /^[a-z][a-z0-9+.-]*:\/\//i;
// The paths of a server's web player and of its API, which people copy along with the address.
const copiedPathPattern = /\/(app|rest(\/\w+\.view)?)$/;
const localHostnamePatterns = [
  /^(10|127)(\.\d+){3}$/,
  /^(192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}$/,
  /^\[(::1\]|f[cd][\da-f]{2}:|fe80:)/,
  /\.(local|lan|internal|home\.arpa)$/,
  /^[\w-]+$/,
];

/** Returns the base URLs that a typed address can mean, in order of preference. */
export function getBaseUrlCandidates(address: string): string[] {
  const text = address.trim();
  const urls = schemePattern.test(text) ? [text] : [`https://${text}`, `http://${text}`];
  const candidates = urls.map(parseUrl).flatMap(({ origin, pathname }) => {
    const path = pathname.replace(/\/+$/, "");
    return [origin + path.replace(copiedPathPattern, ""), origin + path];
  });
  return [...new Set(candidates)];
}

/** Whether `baseUrl` names a host that is not reachable through the internet. */
export function isLocalUrl(baseUrl: string): boolean {
  const { hostname } = new URL(baseUrl);
  return localHostnamePatterns.some((pattern) => pattern.test(hostname));
}

function parseUrl(text: string): URL {
  const error = new MusicError("invalid_address", "parse address: not an http or https URL");
  if (!/^https?:\/\/\S+$/i.test(text)) throw error;
  try {
    return new URL(text);
  } catch {
    throw error;
  }
}
