import { randomUUID } from "node:crypto";

import {
  createApiClient,
  getResponseData,
  type EnqueueKind,
  type NewRoom,
  type Room,
} from "@aux-populi/api";
import { getSong } from "@aux-populi/e2e/support/catalog";
import { DevServer } from "@aux-populi/e2e/support/DevServer";
import { SocketGuest } from "@aux-populi/e2e/support/SocketGuest";
import type { RoomState } from "@aux-populi/room-client";
import { onTestFinished, vi } from "vitest";

import { TestPhone } from "../testing/room/TestPhone";
import { PhoneNetwork } from "./PhoneNetwork";

/** Polls until `checkCondition` returns without throwing. */
export function waitUntil<Value>(checkCondition: () => Value): Promise<Value> {
  return vi.waitFor(checkCondition, { interval: 2, timeout: 30_000 });
}

/** A room on a dev server of its own, hosted by a `TestPhone`. It stops when the test ends. */
export class LiveParty {
  private constructor(
    readonly server: DevServer,
    readonly room: Room,
    private readonly token: string,
    readonly network: PhoneNetwork,
    readonly phone: TestPhone,
    /** A guest who stays connected, and so sees the room as the server has it. */
    readonly observer: SocketGuest,
  ) {}

  static async start(newRoom: Partial<NewRoom> = {}): Promise<LiveParty> {
    const server = await DevServer.start("memory");
    onTestFinished(() => server.stop());
    const credentials = { email: `${randomUUID()}@example.com`, password: "party-time" };
    const { token } = await getResponseData(
      createApiClient({ baseUrl: server.url }).POST("/auth/register", { body: credentials }),
    );
    const api = createApiClient({ baseUrl: server.url, getToken: () => token });
    const room = await getResponseData(
      api.POST("/rooms", { body: { name: "Rooftop Friday", mode: "voting", ...newRoom } }),
    );
    const network = new PhoneNetwork();
    const phone = await openPhone(server, token, network, room);
    const observer = await joinGuest(server, room, "Observer");
    return new LiveParty(server, room, token, network, phone, observer);
  }

  joinGuest(name: string): Promise<SocketGuest> {
    return joinGuest(this.server, this.room, name);
  }

  /** Signs the same host in on another device. */
  openSecondPhone(): Promise<TestPhone> {
    return openPhone(this.server, this.token, new PhoneNetwork(), this.getServerState().room);
  }

  getServerState(): RoomState {
    return this.observer.getState();
  }

  async enqueueSongs(catalogIds: string[], kind: EnqueueKind = "pick"): Promise<void> {
    for (const catalogId of catalogIds) {
      await this.phone.session.client.sendCommand("enqueue", { song: getSong(catalogId), kind });
    }
  }

  /** Resolves once both the phone and the server have noticed. */
  async disconnectPhone(): Promise<void> {
    this.network.disconnect();
    await waitUntil(() => {
      const { hostStatus } = this.getServerState().room;
      if (this.phone.isOnline() || hostStatus === "online") {
        throw new Error(`disconnect phone: hostStatus=${hostStatus}`);
      }
    });
  }

  async reconnectPhone(): Promise<void> {
    this.network.reconnect();
    this.phone.music.setNetworkAvailable(true);
    // Skips the backoff, which would pass in real time.
    this.phone.session.handleForeground();
    await waitUntilReported(this.phone);
  }
}

/** Resolves once the phone is online and the server has acknowledged its advances. */
export function waitUntilReported(phone: TestPhone): Promise<void> {
  return waitUntil(() => {
    const advanceCount = phone.playback.advances.length;
    if (!phone.isOnline() || advanceCount > 0) {
      throw new Error(
        `wait for reports: isOnline=${phone.isOnline()} advanceCount=${advanceCount}`,
      );
    }
  });
}

async function openPhone(
  server: DevServer,
  token: string,
  network: PhoneNetwork,
  room: Room,
): Promise<TestPhone> {
  const phone = new TestPhone({ apiUrl: server.url, token, WebSocket: network.WebSocket, fetch });
  onTestFinished(() => phone.manager.stop());
  await phone.launchApp();
  phone.manager.openRoom(room);
  await waitUntilReported(phone);
  return phone;
}

async function joinGuest(server: DevServer, room: Room, name: string): Promise<SocketGuest> {
  const guest = await SocketGuest.join(server.url, room.code, name);
  onTestFinished(() => guest.disconnect());
  return guest;
}
