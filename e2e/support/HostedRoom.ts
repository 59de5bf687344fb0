import type { Page } from "@playwright/test";

import { GuestPage } from "../pages/GuestPage";
import { HostApp, type HostLogin, type RoomOptions } from "../pages/HostApp";
import { HostDashboard } from "../pages/HostDashboard";
import { PreviewMusic } from "../pages/PreviewMusic";
import { test as baseTest, expect } from "./fixtures";
import { NetworkSwitch } from "./NetworkSwitch";

export interface HostedRoomOptions extends RoomOptions {
  hasPass?: boolean;
}

/** A room that a new host opened through the app's screens. */
export class HostedRoom {
  readonly dashboard: HostDashboard;
  readonly music: PreviewMusic;

  constructor(
    readonly app: HostApp,
    readonly login: HostLogin,
    readonly code: string,
    readonly network: NetworkSwitch,
    private readonly openBrowserPage: () => Promise<Page>,
  ) {
    this.dashboard = new HostDashboard(app.page);
    this.music = new PreviewMusic(app.page);
  }

  /** Opens a blank browser of a guest's own. */
  async openGuestPage(): Promise<GuestPage> {
    return new GuestPage(await this.openBrowserPage());
  }

  /** Joins in a new browser and requests `titles` in order. */
  async joinGuest(name: string, ...titles: string[]): Promise<GuestPage> {
    const guest = await (await this.openGuestPage()).joinRoom(this.code, name);
    for (const title of titles) await guest.requestSong(title);
    return guest;
  }

  async waitUntilAudible(title: string): Promise<void> {
    await expect.poll(() => this.music.getAudibleTitle()).toBe(title);
  }

  /** Lets the audible song reach its end, and waits until another one is audible. */
  async finishSong(): Promise<void> {
    const heardCount = (await this.music.getHeardTitles()).length;
    await this.music.callControl("finishSong");
    await expect.poll(() => this.music.getHeardTitles()).toHaveLength(heardCount + 1);
  }

  /** Waits until the host's Queue tab shows `titles`, so that the phone knows what plays next. */
  async waitForHostQueue(titles: string[]): Promise<void> {
    await this.dashboard.openTab("Queue");
    await expect.poll(() => this.dashboard.getQueueTitles()).toEqual(titles);
  }
}

export const test = baseTest.extend<{
  hostRoom: (options?: HostedRoomOptions) => Promise<HostedRoom>;
}>({
  hostRoom: async ({ openHostPage, openBrowserPage }, use) => {
    await use(async ({ hasPass, ...roomOptions } = {}) => {
      const page = await openHostPage();
      const network = await NetworkSwitch.attachToPage(page);
      await page.reload();
      const app = new HostApp(page);
      const login = await app.setUpHost();
      if (hasPass) await app.buyPass();
      const code = await app.createRoom(roomOptions);
      // The button is enabled once the app's socket is online.
      await expect(app.getButton("Big screen")).toBeEnabled();
      const room = new HostedRoom(app, login, code, network, openBrowserPage);
      if (roomOptions.seedTitle) await room.waitUntilAudible(roomOptions.seedTitle);
      return room;
    });
  },
});

export { expect };
