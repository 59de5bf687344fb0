import type { BrowserContextOptions, Page } from "@playwright/test";

import { GuestPage } from "../pages/GuestPage";
import { getSong } from "../support/catalog";
import type { DevServer } from "../support/DevServer";
import { test as baseTest } from "../support/fixtures";
import type { SocketGuest } from "../support/SocketGuest";
import type { SocketHost, SocketHostOptions } from "../support/SocketHost";

/** A room with a socket host, to which tests add socket guests and browsers. */
export class Party {
  constructor(
    readonly server: DevServer,
    readonly host: SocketHost,
    readonly openPage: (options?: BrowserContextOptions) => Promise<Page>,
    /** Returns the socket guest with this name, who joins on the first call. */
    readonly getGuest: (name: string) => Promise<SocketGuest>,
  ) {}

  /** Requests each `[name, song]` in order. A song is a title or a catalog id. */
  async requestSongs(...requests: [name: string, song: string][]): Promise<void> {
    for (const [name, song] of requests) {
      await (await this.getGuest(name)).requestSong(getSong(song).title);
    }
  }

  async voteForSong(song: string, ...names: string[]): Promise<void> {
    for (const name of names) {
      const guest = await this.getGuest(name);
      // The host's last advance can still be on its way to this guest.
      const { nowPlayingId } = this.host.getState().room;
      await guest.waitForValue(({ roomState }) => roomState?.room.nowPlayingId === nowPlayingId);
      await guest.voteForSong(getSong(song).title);
    }
  }

  async joinInBrowser(name = "Sam", options?: BrowserContextOptions): Promise<GuestPage> {
    return new GuestPage(await this.openPage(options)).joinRoom(this.host.code, name);
  }

  async openDisplay(): Promise<Page> {
    const page = await this.openPage({
      viewport: { width: 1280, height: 720 },
      deviceScaleFactor: 1,
    });
    await page.goto(await this.host.getDisplayUrl());
    await page.getByRole("region", { name: "Now playing" }).waitFor();
    return page;
  }

  /** Opens the poster with its print styles, on a viewport the size of A4 at 96 dpi. */
  async openPrintedPoster(): Promise<Page> {
    const page = await this.openPage({ viewport: { width: 794, height: 1123 } });
    await page.goto(`/r/${this.host.code}/poster`);
    await page.getByRole("article").waitFor();
    await page.emulateMedia({ media: "print" });
    return page;
  }
}

export type OpenParty = (options?: SocketHostOptions) => Promise<Party>;

export const test = baseTest.extend<{ openParty: OpenParty }>({
  openParty: async ({ server, openSocketRoom, openBrowserPage, getSocketGuest }, use) => {
    await use(async (options) => {
      const host = await openSocketRoom(options);
      return new Party(server, host, openBrowserPage, (name) => getSocketGuest(host.code, name));
    });
  },
});

/** Opens a room in which "Midnight Postcard" plays and two requests wait. */
export async function openPlayingParty(
  openParty: OpenParty,
  options?: SocketHostOptions,
): Promise<Party> {
  const party = await openParty(options);
  await party.requestSongs(
    ["Maya", "Midnight Postcard"],
    ["Theo", "Orbit Me"],
    ["Priya", "Kitchen Disco"],
  );
  await party.host.reportPosition(88_000);
  return party;
}
