import createClient, { type Client } from "openapi-fetch";

import { RequestError } from "./RequestError";
import type { ErrorBody, paths } from "./schema.gen";

export const requestTimeoutMs = 10_000;

export type ApiClient = Client<paths>;

export interface ApiClientOptions {
  baseUrl: string;
  /** Returns the host's session token, or null when signed out. */
  getToken?: () => string | null;
  /** Called when the server rejects the token that a request carried. */
  onUnauthorized?: () => void;
  fetch?: typeof fetch;
}

/** Creates a typed client whose calls reject with a `RequestError` on every failure. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const client = createClient<paths>({
    baseUrl: options.baseUrl,
    fetch: (request) => fetchWithTimeout(options.fetch ?? fetch, request),
  });
  client.use({
    onRequest({ request }) {
      const token = options.getToken?.();
      if (token) request.headers.set("Authorization", `Bearer ${token}`);
    },
    async onResponse({ request, response }) {
      if (response.ok) return;
      const error = await readRequestError(response);
      const isCurrentToken =
        request.headers.get("Authorization") === `Bearer ${options.getToken?.()}`;
      if (error.code === "unauthorized" && isCurrentToken) options.onUnauthorized?.();
      throw error;
    },
  });
  return client;
}

/** Returns the body of an operation that has one. */
export async function getResponseData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) throw new RequestError("internal", "read response: body is empty");
  return data;
}

// Hermes and Safari before 16 have no AbortSignal.timeout.
async function fetchWithTimeout(sendRequest: typeof fetch, request: Request): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), requestTimeoutMs);
  try {
    return await sendRequest(request, { signal: controller.signal });
  } catch {
    throw controller.signal.aborted
      ? new RequestError("timeout", `send request: no response after ${requestTimeoutMs} ms`)
      : new RequestError("offline", "send request: server is unreachable");
  } finally {
    clearTimeout(timer);
  }
}

// A proxy or a captive portal can respond with a body that is not an ErrorBody.
async function readRequestError(response: Response): Promise<RequestError> {
  const body = (await response.json().catch(() => null)) as Partial<ErrorBody> | null;
  return new RequestError(
    body?.code ?? "unavailable",
    body?.message ?? `read response: status=${response.status}`,
  );
}
