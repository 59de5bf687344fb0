import { buildSnapshot } from "@aux-populi/room-client/src/test";
import { DeviceEventEmitter, NativeModules } from "react-native";

const requireDefault = (path: string) => jest.requireActual(path).default;

/** Replaces Node's web globals with those that React Native has. */
function installReactNativeGlobals() {
  Object.assign(globalThis, {
    Event: requireDefault("react-native/src/private/webapis/dom/events/Event"),
    EventTarget: requireDefault("react-native/src/private/webapis/dom/events/EventTarget"),
  });
  Reflect.deleteProperty(globalThis, "MessageEvent");
  Reflect.deleteProperty(globalThis, "crypto");
  // The Jest preset's mock of this native module is incomplete.
  Object.assign(NativeModules.BlobModule, {
    addWebSocketHandler: jest.fn(),
    removeWebSocketHandler: jest.fn(),
  });
}

it("receives events and sends commands on React Native's own WebSocket and Event", async () => {
  jest.useFakeTimers();
  installReactNativeGlobals();
  expect("MessageEvent" in globalThis).toBe(false);
  jest.requireActual("./messageEventPolyfill");
  const { RoomClient } = jest.requireActual("@aux-populi/room-client");
  const client = new RoomClient({
    serverUrl: "http://api.test",
    code: "K7MQ4X",
    token: "token",
    WebSocket: requireDefault("react-native/Libraries/WebSocket/WebSocket"),
  });
  await jest.advanceTimersByTimeAsync(0);
  const emitMessage = (event: object) =>
    DeviceEventEmitter.emit("websocketMessage", {
      id: 0,
      type: "text",
      data: JSON.stringify(event),
    });

  DeviceEventEmitter.emit("websocketOpen", { id: 0 });
  emitMessage({ type: "state", roomVersion: 1, payload: buildSnapshot() });
  const acknowledgment = client.sendCommand("claimPlayback");
  const { commandId } = JSON.parse(NativeModules.WebSocketModule.send.mock.calls[0][0]);
  emitMessage({ type: "ack", payload: { commandId } });

  await expect(acknowledgment).resolves.toEqual({ commandId });
  client.close();
});
