import type { ErrorCode, HostAccount, NewRoom, Room } from "@aux-populi/api";
import { buildRoom } from "@aux-populi/room-client/src/test";

export const testToken = "test-token";

export interface RecordedRequest {
  /** The method and path, such as "POST /rooms". */
  route: string;
  body: unknown;
}

type Handler = (request: RecordedRequest) => Response | Promise<Response>;

export function buildAccount(overrides: Partial<HostAccount> = {}): HostAccount {
  return {
    id: "host-account",
    createdAt: new Date().toISOString(),
    musicLinked: true,
    passActive: false,
    passExpiresAt: null,
    roomCap: 8,
    ...overrides,
  };
}

export function createJsonResponse(body: unknown, status = 200): Response {
  const headers = { "Content-Type": "application/json" };
  return new Response(JSON.stringify(body), { status, headers });
}

const createEmptyResponse = (): Response => new Response(null, { status: 204 });

/** The HTTP API for screen tests. Every call succeeds unless the test replaces its handler. */
export class FakeApi {
  readonly requests: RecordedRequest[] = [];
  private readonly overrides = new Map<string, Handler>();

  private readonly handlers: Record<string, Handler> = {
    "POST /auth/register": () => this.createSessionResponse(),
    "POST /auth/login": () => this.createSessionResponse(),
    "POST /auth/password-reset": createEmptyResponse,
    "POST /auth/password-reset/confirm": () => this.createSessionResponse(),
    "GET /account": () => createJsonResponse(this.account),
    "PATCH /account": ({ body }) => this.updateAccount(body as Partial<HostAccount>),
    "DELETE /account": createEmptyResponse,
    "POST /account/receipt": ({ body }) => {
      const passExpiresAt = (body as { receipt: string }).receipt.replace("dev-pass:", "");
      return this.updateAccount({ passActive: true, passExpiresAt, roomCap: 150 });
    },
    "GET /account/room": () => createJsonResponse({ room: this.room ?? undefined }),
    "POST /rooms": ({ body }) => {
      const { name, mode } = body as NewRoom;
      this.room = buildRoom({ name, mode, cap: this.account.roomCap });
      return createJsonResponse(this.room, 201);
    },
    [`DELETE /rooms/${buildRoom().code}`]: () => {
      this.room = null;
      return createEmptyResponse();
    },
  };

  constructor(
    public account: HostAccount = buildAccount(),
    public room: Room | null = null,
  ) {}

  readonly fetch: typeof fetch = async (input, init) => {
    const request = input as Request;
    const isJson = request.headers.get("Content-Type") === "application/json";
    const text = isJson ? await request.text() : "";
    const route = `${request.method} ${new URL(request.url).pathname}`;
    const recordedRequest = { route, body: text ? (JSON.parse(text) as unknown) : undefined };
    this.requests.push(recordedRequest);

    const handler = this.overrides.get(route) ?? this.handlers[route];
    if (!handler) throw new Error(`fake API: no handler for route=${route}`);
    const abortion = new Promise<never>((_, reject) =>
      init?.signal?.addEventListener("abort", () => reject(new Error("fake API: aborted"))),
    );
    return Promise.race([handler(recordedRequest), abortion]);
  };

  /** Returns the body of every request to `route`. */
  getRequestBodies(route: string): unknown[] {
    return this.requests.filter((request) => request.route === route).map(({ body }) => body);
  }

  setHandler(route: string, handler: Handler): void {
    this.overrides.set(route, handler);
  }

  rejectRoute(route: string, code: ErrorCode): void {
    const status = code === "unauthorized" ? 401 : 400;
    this.setHandler(route, () => createJsonResponse({ code, message: code }, status));
  }

  /** Makes `route` accept requests and never respond. */
  stallRoute(route: string): void {
    this.setHandler(route, () => new Promise(() => undefined));
  }

  /** Makes every route fail as it does without a network. */
  disconnectNetwork(): void {
    for (const route of Object.keys(this.handlers)) {
      this.setHandler(route, () => Promise.reject(new TypeError("Network request failed")));
    }
  }

  /** Undoes `setHandler`, `rejectRoute`, `stallRoute` and `disconnectNetwork`. */
  resetHandlers(): void {
    this.overrides.clear();
  }

  private createSessionResponse(): Response {
    return createJsonResponse({ token: testToken, account: this.account });
  }

  private updateAccount(changes: Partial<HostAccount>): Response {
    this.account = { ...this.account, ...changes };
    return createJsonResponse(this.account);
  }
}
