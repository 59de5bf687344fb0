import { act, renderHook } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { useEffect, type PropsWithChildren } from "react";
import { AppState } from "react-native";

import { QueryProvider } from "~/providers/QueryProvider";
import { ServicesProvider } from "~/providers/ServicesProvider";
import { SessionProvider, useSession } from "~/providers/SessionProvider";

import { advanceTime, createFakes } from "../../dev/testing/renderApp";
import { ScriptedRoom } from "../../dev/testing/room/ScriptedRoom";
import { trackA } from "../../dev/testing/room/scriptedParty";
import { useOpenRoomState, useRoomSession, useRoomSessionActions } from "./roomHooks";
import { RoomSessionProvider } from "./RoomSessionProvider";

jest.mock("expo-keep-awake");

let isScreenKeptAwake = false;

function useRecordedKeepAwake() {
  useEffect(() => {
    isScreenKeptAwake = true;
    return () => void (isScreenKeptAwake = false);
  }, []);
}

async function renderOpenRoom(server = new ScriptedRoom([{ ...trackA, status: "playing" }])) {
  jest.mocked(useKeepAwake).mockImplementation(useRecordedKeepAwake);
  const fakes = { ...createFakes(), server };
  const services = {
    ...fakes,
    apiUrl: "http://api.test",
    fetch: fakes.api.fetch,
    WebSocket: server.WebSocket as typeof WebSocket,
    crashReporter: { reportError: jest.fn() },
  };
  const wrapper = ({ children }: PropsWithChildren) => (
    <ServicesProvider services={services}>
      <QueryProvider>
        <SessionProvider>
          <RoomSessionProvider>{children}</RoomSessionProvider>
        </SessionProvider>
      </QueryProvider>
    </ServicesProvider>
  );
  const { result } = renderHook(
    () => ({
      ...useRoomSessionActions(),
      session: useRoomSession((state) => state.session),
      roomName: useOpenRoomState((state) => state.room.name),
      endSession: useSession((state) => state.endSession),
    }),
    { wrapper },
  );
  await advanceTime(0);
  act(() => result.current.openRoom(server.room));
  await advanceTime(0);
  await advanceTime(0);
  act(() => server.acceptConnection(server.getSnapshot()));
  await advanceTime(0);
  return { ...fakes, result };
}

describe("the screen", () => {
  it("may lock while a song plays", async () => {
    await renderOpenRoom();

    expect(isScreenKeptAwake).toBe(false);
  });

  it("stays awake while the room is idle", async () => {
    await renderOpenRoom(new ScriptedRoom([]));

    expect(isScreenKeptAwake).toBe(true);
  });

  it("stays awake while the room is paused", async () => {
    const { result } = await renderOpenRoom();

    await act(async () => result.current.session?.playback.pause());

    expect(isScreenKeptAwake).toBe(true);
  });

  it("may lock once the room has ended", async () => {
    const { server } = await renderOpenRoom(new ScriptedRoom([]));

    act(() => server.closeConnection(4501));

    expect(isScreenKeptAwake).toBe(false);
  });
});

it("probes the socket when the app returns to the foreground", async () => {
  const addAppStateListener = jest.mocked(AppState.addEventListener).mockClear();
  const { server } = await renderOpenRoom();

  act(() => addAppStateListener.mock.calls.forEach(([, listener]) => listener("active")));

  expect(server.heartbeatCount).toBe(1);
});

it("stops the music and forgets the room on sign-out", async () => {
  const { result, music } = await renderOpenRoom();

  await act(() => result.current.endSession("signedOut"));

  expect(result.current.roomName).toBeNull();
  expect(music.getAudibleCatalogId()).toBeNull();
  expect(music.getPreloadedCatalogIds()).toEqual([]);
});
