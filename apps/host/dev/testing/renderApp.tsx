import path from "node:path";

import type { HostAccount, Room, Snapshot } from "@aux-populi/api";
import { buildSnapshot, ScriptedServer } from "@aux-populi/room-client/src/test";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { renderRouter } from "expo-router/testing-library";

import { ServicesProvider } from "~/providers/ServicesProvider";
import type { Services } from "~/services/Services";
import { sessionTokenKey } from "~/stores/sessionStore";

import { FakeBilling } from "../billing/FakeBilling";
import { FakeMusicService } from "../music/FakeMusicService";
import { RecordingSharing } from "../RecordingSharing";
import { FakeApi, testToken } from "./FakeApi";
import { MemorySecureStorage } from "./MemorySecureStorage";

export interface Fakes {
  api: FakeApi;
  /** The server side of the room's socket. */
  server: ScriptedServer;
  music: FakeMusicService;
  billing: FakeBilling;
  secureStorage: MemorySecureStorage;
  sharing: RecordingSharing;
  reportedErrors: unknown[];
}

interface FakeOptions {
  isSignedIn?: boolean;
  account?: HostAccount;
  /** The account's open room. */
  room?: Room;
}

export interface RenderedApp extends Fakes {
  /** Waits until the router shows `expectedPathname`. */
  waitForRoute(expectedPathname: string): Promise<void>;
  /** Waits for the app to open the room's socket, then sends `snapshot`. */
  acceptConnection(snapshot: Snapshot): Promise<void>;
  unmount(): void;
}

/** By default the host is signed in, with music linked, no pass and no room. */
export function createFakes({ isSignedIn = true, account, room }: FakeOptions = {}): Fakes {
  const secureStorage = new MemorySecureStorage();
  if (isSignedIn) secureStorage.items.set(sessionTokenKey, testToken);
  return {
    api: new FakeApi(account, room),
    server: new ScriptedServer(),
    music: new FakeMusicService(),
    billing: new FakeBilling(),
    secureStorage,
    sharing: new RecordingSharing(),
    reportedErrors: [],
  };
}

/** Renders the whole app at `initialUrl`, on fake timers. The same `fakes` again is a restart. */
export async function renderApp(initialUrl: string, fakes = createFakes()): Promise<RenderedApp> {
  const { api, server, music, billing, secureStorage, sharing, reportedErrors } = fakes;
  const services: Services = {
    apiUrl: "http://api.test",
    fetch: api.fetch,
    WebSocket: server.WebSocket as typeof WebSocket,
    music,
    billing,
    secureStorage,
    sharing,
    crashReporter: { reportError: (error) => void reportedErrors.push(error) },
  };
  const view = renderRouter(path.join(__dirname, "../../app"), {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await advanceTime(100);

  return {
    ...fakes,
    waitForRoute: (expectedPathname) =>
      waitFor(() => expect(view.getPathname()).toBe(expectedPathname)),
    async acceptConnection(snapshot) {
      await waitFor(() => expect(server.hasPendingConnection()).toBe(true));
      act(() => server.acceptConnection(snapshot));
      await advanceTime(0);
    },
    unmount: view.unmount,
  };
}

/** Starts the app with the room of `snapshot` open, connects it, and acknowledges every command. */
export async function renderRoom(
  url: string,
  snapshot = buildSnapshot(),
  fakes = createFakes(),
): Promise<RenderedApp> {
  const { api, server } = fakes;
  api.room = snapshot.room;
  server.onCommand = (command) => server.acknowledgeCommand({}, command);
  const app = await renderApp("/", fakes);
  await app.acceptConnection(snapshot);
  act(() => router.navigate(url));
  await app.waitForRoute(url);
  return app;
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits for the button named `name`, presses it, and lets the resulting promises settle. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole("button", { name }));
  await advanceTime(10);
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
