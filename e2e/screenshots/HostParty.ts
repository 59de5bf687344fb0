import { createApiClient, getResponseData, type EnqueueKind, type Song } from "@aux-populi/api";

import type { HostDashboard } from "../pages/HostDashboard";
import { captureScreenshots } from "../support/captureScreenshots";
import { test as baseTest, type HostedRoom, type HostedRoomOptions } from "../support/HostedRoom";
import type { SocketGuest } from "../support/SocketGuest";
import { SocketMember } from "../support/SocketMember";

const guestNames = ["Maya", "Theo", "Priya", "Sam", "Zoë", "Jonas"];

const queuedRequests = [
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

  constructor(
    readonly room: HostedRoom,
    readonly secondDevice: SocketMember,
    /** Returns the socket guest with this name, who joins on the first call. */
    readonly getGuest: (name: string) => Promise<SocketGuest>,
  ) {
    this.dashboard = room.dashboard;
  }

  /** Six guests, one song playing and six waiting. */
  async fillRoom(): Promise<void> {
    await (await this.getGuest("Maya")).requestSong("Midnight Postcard");
    for (const { name, title } of queuedRequests) {
      await (await this.getGuest(name)).requestSong(title);
    }
    await this.dashboard.waitForNowPlaying("Midnight Postcard");
    await this.room.music.callControl("seekTo", 88_000);
  }

  async voteInQueue(): Promise<void> {
    for (const { title, voteCount } of queuedRequests) await this.castVotes(title, 0, voteCount);
  }

  /** Votes for `title` as the guests from `startIndex` up to `endIndex`, in join order. */
  async castVotes(title: string, startIndex: number, endIndex: number): Promise<void> {
    for (const name of guestNames.slice(startIndex, endIndex)) {
      await (await this.getGuest(name)).voteForSong(title);
    }
  }

  async enqueueSongs(songs: Song[], kind: EnqueueKind = "pick"): Promise<void> {
    for (const song of songs) await this.secondDevice.client.sendCommand("enqueue", { song, kind });
  }

  async capture(name: string): Promise<void> {
    await captureScreenshots(this.dashboard.page, `host-${name}`);
  }
}

export const test = baseTest.extend<{
  startParty: (options?: HostedRoomOptions) => Promise<HostParty>;
}>({
  startParty: async ({ hostRoom, getSocketGuest, server }, use) => {
    let secondDevice: SocketMember | undefined;
    await use(async (options) => {
      const room = await hostRoom(options);
      const { token } = await getResponseData(
        createApiClient({ baseUrl: server.url }).POST("/auth/login", { body: room.login }),
      );
      secondDevice = new SocketMember({
        serverUrl: server.url,
        code: room.code,
        token,
        deviceId: "second",
      });
      return new HostParty(room, await secondDevice.waitUntilOnline(), (name) =>
        getSocketGuest(room.code, name),
      );
    });
    secondDevice?.disconnect();
  },
});
