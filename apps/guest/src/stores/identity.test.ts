import { expect, it, vi } from "vitest";

import { getOrCreateJoinId, getSessionToken, saveSession, subscribeToIdentity } from "./identity";

it("keeps a separate token for each room", () => {
  saveSession("ROOMAA", "first-token", "Sam");
  saveSession("ROOMBB", "second-token", "Sam");

  expect(getSessionToken("ROOMAA")).toBe("first-token");
});

it("uses a different joinId in each room", () => {
  expect(getOrCreateJoinId("ROOMAA")).not.toBe(getOrCreateJoinId("ROOMBB"));
});

it("notifies a listener of a write in another tab", () => {
  const listener = vi.fn();
  const unsubscribe = subscribeToIdentity(listener);

  window.dispatchEvent(new StorageEvent("storage"));

  unsubscribe();
  expect(listener).toHaveBeenCalledOnce();
});

it("keeps the token in memory when localStorage refuses it", () => {
  vi.spyOn(Storage.prototype, "setItem").mockImplementation(() => {
    throw new DOMException("storage is blocked", "SecurityError");
  });

  saveSession("ROOMCC", "token", "Sam");

  expect(getSessionToken("ROOMCC")).toBe("token");
});
