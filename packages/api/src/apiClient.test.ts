import { afterEach, expect, it, vi } from "vitest";

import { createApiClient, requestTimeoutMs } from "./apiClient";
import { getFailureCode } from "./RequestError";

const getAccount = (fetch, options = {}) =>
  createApiClient({ baseUrl: "https://party.example", fetch, ...options })
    .GET("/account")
    .then(() => "accepted", getFailureCode);

const respondWithError = (status, code) => async () =>
  Response.json({ code, message: "" }, { status });

afterEach(() => vi.useRealTimers());

it("sends the host's token", async () => {
  const fetch = vi.fn(async (_request: Request) => Response.json({}));
  await getAccount(fetch, { getToken: () => "secret" });
  expect(fetch.mock.calls[0][0].headers.get("Authorization")).toBe("Bearer secret");
});

it("rejects with the server's error code", async () => {
  expect(await getAccount(respondWithError(429, "rate_limited"))).toBe("rate_limited");
});

it("rejects with unavailable for a proxy's error page", async () => {
  expect(await getAccount(async () => new Response("<h1>Bad Gateway</h1>", { status: 502 }))).toBe(
    "unavailable",
  );
});

it("rejects with offline when the server is unreachable", async () => {
  expect(await getAccount(() => Promise.reject(new TypeError("Network request failed")))).toBe(
    "offline",
  );
});

it("rejects with timeout after 10 s", async () => {
  vi.useFakeTimers();
  const actual = getAccount(
    (_request, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
  );
  await vi.advanceTimersByTimeAsync(requestTimeoutMs);
  expect(await actual).toBe("timeout");
});

it("reports a rejected session", async () => {
  const onUnauthorized = vi.fn();
  await getAccount(respondWithError(401, "unauthorized"), {
    getToken: () => "expired",
    onUnauthorized,
  });
  expect(onUnauthorized).toHaveBeenCalledOnce();
});

it("does not report the rejection of a token that was since replaced", async () => {
  const onUnauthorized = vi.fn();
  const getToken = vi.fn().mockReturnValueOnce("expired").mockReturnValue("renewed");
  await getAccount(respondWithError(401, "unauthorized"), { getToken, onUnauthorized });
  expect(onUnauthorized).not.toHaveBeenCalled();
});
