import { once } from "node:events";
import { createServer, request as sendRequest, type Server } from "node:http";
import type { AddressInfo } from "node:net";

const subPath = "/music";

/** A loopback reverse proxy under a sub-path. It adds CORS headers and can drop the network. */
export class LibraryProxy {
  /** The path and query of every forwarded request. */
  readonly requestUrls: string[] = [];
  private isNetworkAvailable = true;
  private readonly server: Server;

  private constructor(targetUrl: string) {
    this.server = createServer((request, response) => {
      const { url = "", method, headers } = request;
      if (!this.isNetworkAvailable) return void response.destroy();
      response.setHeader("Access-Control-Allow-Origin", "*");
      if (!url.startsWith(`${subPath}/rest/`)) return void response.writeHead(404).end("Not found");
      this.requestUrls.push(url);
      const forwardedRequest = sendRequest(targetUrl + url.slice(subPath.length), {
        method,
        headers,
      });
      forwardedRequest.on("response", (targetResponse) => {
        targetResponse.pipe(
          response.writeHead(targetResponse.statusCode ?? 502, targetResponse.headers),
        );
      });
      forwardedRequest.on("error", () => response.destroy());
      request.pipe(forwardedRequest);
    });
  }

  static async start(targetUrl: string): Promise<LibraryProxy> {
    const proxy = new LibraryProxy(targetUrl);
    await once(proxy.server.listen(0, "127.0.0.1"), "listening");
    return proxy;
  }

  /** Returns the address without a scheme, as people type it. */
  getAddress(): string {
    return `127.0.0.1:${(this.server.address() as AddressInfo).port}${subPath}`;
  }

  setNetworkAvailable(isNetworkAvailable: boolean): void {
    this.isNetworkAvailable = isNetworkAvailable;
  }

  stop(): void {
    this.server.close();
    this.server.closeAllConnections();
  }
}
