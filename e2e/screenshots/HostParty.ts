import { createApiClient, getResponseData, type EnqueueKind, type Song } from "@aux-populi/api";
import type { Page } from "@playwright/test";

import { HostApp, type HostLogin, type RoomOptions } from "../pages/HostApp";
import { HostDashboard } from "../pages/HostDashboard";
import { captureScreenshots } from "../support/captureScreenshots";
import { test as baseTest } from "../support/fixtures";
import { NetworkSwitch } from "../support/NetworkSwitch";
import type { SocketGuest } from "../support/SocketGuest";
import { SocketMember } from "../support/SocketMember";

const livelyRequests = [
  { name: "Theo", title: "Orbit Me", voteCount: 5 },
  { name: "Priya", title: "Kitchen Disco", voteCount: 4 },
  { name: "Sam", title: "Slow Wave Summer", voteCount: 2 },
  { name: "Zoë", title: "Big Yellow Feeling", voteCount: 2 },
  { name: "Jonas", title: "Limelight", voteCount: 1 },
  { name: "Theo", title: "Último Tren", voteCount: 0 },
];

/** A room that the host app runs, with guests and a second host device that have no browser. */
export class HostParty {
  readonly dashboard: HostDashboard;
  private readonly guests = new Map<string, SocketGuest>();

  constructor(
    readonly page: Page,
    readonly code: string,
    readonly login: HostLogin,
    readonly network: NetworkSwitch,
    readonly secondDevice: SocketMember,
    private readonly joinSocketGuest: (code: string, name: string) => Promise<SocketGuest>,
  ) {
    this.dashboard = new HostDashboard(page);
  }

  /** Joins the guest on first use. */
  async getGuest(name: string): Promise<SocketGuest> {
    const guest = this.guests.get(name) ?? (await this.joinSocketGuest(this.code, name));
    this.guests.set(name, guest);
    return guest;
  }

  /** Six guests, one song playing and six waiting. */
  async fillRoom(): Promise<void> {
    await (await this.getGuest("Maya")).requestSong("Midnight Postcard");
    for (const { name, title } of livelyRequests) {
      await (await this.getGuest(name)).requestSong(title);
    }
    await this.dashboard.waitForNowPlaying("Midnight Postcard");
    await this.callMusic("seekTo", 88_000);
  }

  async voteInQueue(): Promise<void> {
    for (const { title, voteCount } of livelyRequests) await this.castVotes(title, 0, voteCount);
  }

  /** Votes for `title` as the guests from `startIndex` up to `endIndex`, in join order. */
  async castVotes(title: string, startIndex: number, endIndex: number): Promise<void> {
    const voters = [...this.guests.values()].slice(startIndex, endIndex);
    for (const guest of voters) await guest.voteForSong(title);
  }

  async enqueueSongs(songs: Song[], kind: EnqueueKind = "pick"): Promise<void> {
    for (const song of songs) await this.secondDevice.client.sendCommand("enqueue", { song, kind });
  }

  /** Calls a control of the preview's fake music service. */
  async callMusic(method: MusicControl, argument?: string | number | boolean): Promise<void> {
    await this.page.evaluate(`auxPopuliDev.music.${method}(${JSON.stringify(argument) ?? ""})`);
  }

  async capture(name: string): Promise<void> {
    await captureScreenshots(this.page, `host-${name}`);
  }
}

type MusicControl =
  | "seekTo"
  | "finishSong"
  | "failNextFavorite"
  | "failNextSearch"
  | "markUnplayable"
  | "markNeverStarting"
  | "setNetworkAvailable";

interface PartyOptions extends RoomOptions {
  hasPass?: boolean;
}

export const test = baseTest.extend<{ startParty: (options?: PartyOptions) => Promise<HostParty> }>(
  {
    startParty: async ({ openHostPage, joinSocketGuest, server }, use) => {
      let secondDevice: SocketMember | undefined;
      await use(async ({ hasPass, ...roomOptions } = {}) => {
        const page = await openHostPage();
        const network = await NetworkSwitch.attachToPage(page);
        await page.reload();
        const app = new HostApp(page);
        const login = await app.setUpHost();
        if (hasPass) await app.buyPass();
        const code = await app.createRoom(roomOptions);

        // The first socket of a host claims playback, and that must be the app's.
        await baseTest.expect(app.getButton("Big screen")).toBeEnabled();
        const { token } = await getResponseData(
          createApiClient({ baseUrl: server.url }).POST("/auth/login", { body: login }),
        );
        secondDevice = new SocketMember({ serverUrl: server.url, code, token, deviceId: "second" });
        await secondDevice.waitUntilOnline();
        return new HostParty(page, code, login, network, secondDevice, joinSocketGuest);
      });
      secondDevice?.disconnect();
    },
  },
);
