import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import {
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import sirv from "sirv";

import { DevServer } from "./DevServer";
import { hostPreviewDirectory } from "./paths";
import { SocketGuest } from "./SocketGuest";
import { SocketHost, type SocketHostOptions } from "./SocketHost";

interface TestFixtures {
  /** The music service that the host preview uses. */
  musicService: "fake" | "subsonic";
  server: DevServer;
  /** Opens a blank page in a browser profile of its own, whose base URL is the server. */
  openBrowserPage: (options?: BrowserContextOptions) => Promise<Page>;
  /** Opens the host app on a device of its own. */
  openHostPage: (options?: BrowserContextOptions) => Promise<Page>;
  openSocketRoom: (options?: SocketHostOptions) => Promise<SocketHost>;
  /** Returns the guest without a browser who has this name, and joins them on the first call. */
  getSocketGuest: (code: string, name: string) => Promise<SocketGuest>;
}

interface WorkerFixtures {
  hostPreviewUrl: string;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  musicService: ["fake", { option: true }],

  hostPreviewUrl: [
    async ({}, use) => {
      const previewServer = createServer(sirv(hostPreviewDirectory, { single: true, dev: true }));
      await once(previewServer.listen(0, "127.0.0.1"), "listening");
      await use(`http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`);
      previewServer.close();
    },
    { scope: "worker" },
  ],

  server: async ({}, use, testInfo) => {
    const server = await DevServer.start();
    await use(server);
    await server.stop();
    if (testInfo.status !== testInfo.expectedStatus)
      await testInfo.attach("server log", { body: server.getLog() });
  },

  openBrowserPage: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext({ baseURL: server.url, ...options });
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  openHostPage: async ({ openBrowserPage, hostPreviewUrl, server, musicService }, use) => {
    await use(async (options) => {
      const page = await openBrowserPage({ baseURL: hostPreviewUrl, ...options });
      await page
        .context()
        .addInitScript((auxPopuliDevConfig) => Object.assign(globalThis, { auxPopuliDevConfig }), {
          apiUrl: server.url,
          musicService,
        });
      await page.goto("/");
      return page;
    });
  },

  openSocketRoom: async ({ server }, use) => {
    const hosts: SocketHost[] = [];
    await use(async (options) => {
      const host = await SocketHost.openRoom(server.url, options);
      hosts.push(host);
      return host;
    });
    for (const host of hosts) host.disconnect();
  },

  getSocketGuest: async ({ server }, use) => {
    const guests = new Map<string, SocketGuest>();
    await use(async (code, name) => {
      const key = `${code}:${name}`;
      const guest = guests.get(key) ?? (await SocketGuest.join(server.url, code, name));
      guests.set(key, guest);
      return guest;
    });
    for (const guest of guests.values()) guest.disconnect();
  },
});

export { expect } from "@playwright/test";
