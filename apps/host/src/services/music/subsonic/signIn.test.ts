import { mockAccount, MockSubsonicServer } from "../../../../dev/music/testing/MockSubsonicServer";
import { signIn } from "./signIn";

function installServer(baseUrl, overrides = {}) {
  const server = Object.assign(new MockSubsonicServer(baseUrl), overrides);
  globalThis.fetch = server.fetch;
  return server;
}

function signInAt(address, overrides = {}) {
  return signIn({ address, ...mockAccount, ...overrides }, "salt");
}

function hasSentParameter(server, name) {
  return server.requests.some((url) => url.searchParams.has(name));
}

afterEach(() => jest.useRealTimers());

it("signs in with a token over the UTF-8 bytes of the password", async () => {
  const server = installServer("https://music.test");

  const actual = await signInAt("music.test", { username: " maya " });

  expect(actual).toEqual({
    baseUrl: "https://music.test",
    authentication: { u: "maya", t: expect.stringMatching(/^[\da-f]{32}$/), s: "salt" },
  });
  expect(hasSentParameter(server, "p")).toBe(false);
});

it("sends credentials only to the address that identified itself", async () => {
  const server = installServer("https://music.test");

  await signInAt("music.test/app/");

  const actualUrls = server.requests.filter((url) => url.searchParams.has("u"));
  expect(actualUrls.map((url) => url.origin + url.pathname)).toEqual([
    "https://music.test/rest/ping.view",
  ]);
});

it("uses a token over plain HTTP on the local network without consent", async () => {
  installServer("http://nas.local:4533");
  expect((await signInAt("nas.local:4533")).baseUrl).toBe("http://nas.local:4533");
});

it("sends no token over plain HTTP to a public host without consent", async () => {
  const server = installServer("http://music.test");
  await expect(signInAt("music.test")).rejects.toMatchObject({ code: "consent_required" });
  expect(hasSentParameter(server, "t")).toBe(false);
});

it.each([
  [41, "1.16.1"],
  [42, "1.16.1"],
  [10, "1.10.2"],
])("sends the encoded password after error %i from API %s", async (tokenErrorCode, version) => {
  installServer("https://music.test", { tokenErrorCode, version });
  const actual = await signInAt("music.test");
  expect(actual.authentication).toEqual({ u: "maya", p: "enc:70c3a47373776f7264" });
});

it.each([
  [40, "1.10.2", "unauthorized"],
  [10, "1.13.0", "rejected"],
])("sends no password after error %i from API %s", async (tokenErrorCode, version, code) => {
  const server = installServer("https://music.test", { tokenErrorCode, version });
  await expect(signInAt("music.test")).rejects.toMatchObject({ code });
  expect(hasSentParameter(server, "p")).toBe(false);
});

it("sends no password over plain HTTP without consent", async () => {
  const server = installServer("http://nas.local", { tokenErrorCode: 41 });
  await expect(signInAt("nas.local")).rejects.toMatchObject({ code: "consent_required" });
  expect(hasSentParameter(server, "p")).toBe(false);
});

it("reports a web page as not a music server", async () => {
  installServer("https://music.test/navidrome");
  await expect(signInAt("music.test")).rejects.toMatchObject({ code: "not_music_server" });
});

it("reports a gateway error as a network failure", async () => {
  globalThis.fetch = async () => new Response("Bad Gateway", { status: 502 });
  await expect(signInAt("music.test")).rejects.toMatchObject({ code: "network" });
});

it("times out on a server that never responds", async () => {
  jest.useFakeTimers();
  globalThis.fetch = (_url, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener("abort", reject));

  const failure = signInAt("music.test").catch((error) => error);
  await jest.advanceTimersByTimeAsync(5000);

  expect(await failure).toMatchObject({ code: "network" });
});

describe("with a plain HTTP server that answers at once", () => {
  async function findBaseUrl(httpsDelayMs) {
    jest.useFakeTimers();
    const httpServer = new MockSubsonicServer("http://nas.local");
    const httpsServer = new MockSubsonicServer("https://nas.local");
    globalThis.fetch = (url) =>
      url.startsWith("https:")
        ? new Promise((resolve) => setTimeout(resolve, httpsDelayMs, httpsServer.fetch(url)))
        : httpServer.fetch(url);
    const credentials = signInAt("nas.local");
    await jest.advanceTimersByTimeAsync(1000);
    return (await credentials).baseUrl;
  }

  it("prefers HTTPS that answers a moment later", async () => {
    expect(await findBaseUrl(300)).toBe("https://nas.local");
  });

  it("does not wait for HTTPS that hangs", async () => {
    expect(await findBaseUrl(60_000)).toBe("http://nas.local");
  });
});
