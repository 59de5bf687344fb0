import type { Page } from "@playwright/test";

/** Records all that pages exchange with one server: URLs, headers, bodies and socket frames. */
export class TrafficRecorder {
  private readonly records: Promise<string>[] = [];
  private readonly serverHost: string;

  constructor(serverUrl: string) {
    this.serverHost = new URL(serverUrl).host;
  }

  recordPage(page: Page): void {
    page.on("websocket", (socket) => {
      socket.on("framesent", ({ payload }) => this.addRecord(payload));
      socket.on("framereceived", ({ payload }) => this.addRecord(payload));
    });
    page.on("requestfinished", (request) => {
      if (new URL(request.url()).host !== this.serverHost) return;
      this.addRecord(JSON.stringify([request.url(), request.headers(), request.postData()]));
      const responseText = request.response().then(async (response) => {
        // A response without content has no body to read.
        const body = await response?.text().catch(() => "");
        return JSON.stringify(response?.headers()) + body;
      });
      this.records.push(responseText);
    });
  }

  async getText(): Promise<string> {
    return (await Promise.all(this.records)).join("\n");
  }

  private addRecord(content: string | Buffer): void {
    this.records.push(Promise.resolve(content.toString()));
  }
}
