import { v4 as createUuid } from "uuid";

const lastNameKey = "aux-populi:last-name";
const getJoinIdKey = (code: string): string => `aux-populi:${code}:join-id`;
const getSessionTokenKey = (code: string): string => `aux-populi:${code}:session-token`;

// Holds what localStorage refuses (blocked cookies, full quota) until the page unloads.
const unsavedValues = new Map<string, string>();
const listeners = new Set<() => void>();

function readValue(key: string): string | undefined {
  try {
    return unsavedValues.get(key) ?? localStorage.getItem(key) ?? undefined;
  } catch {
    return undefined;
  }
}

function writeValue(key: string, value: string | undefined): void {
  try {
    if (value === undefined) localStorage.removeItem(key);
    else localStorage.setItem(key, value);
    unsavedValues.delete(key);
  } catch {
    unsavedValues.set(key, value ?? "");
  }
  listeners.forEach((listener) => listener());
}

/** Calls `listener` after a change in this tab or another. Returns the unsubscribe function. */
export function subscribeToIdentity(listener: () => void): () => void {
  listeners.add(listener);
  window.addEventListener("storage", listener);
  return () => {
    listeners.delete(listener);
    window.removeEventListener("storage", listener);
  };
}

/** Returns the same id for every attempt to join room `code`, so that they create one guest. */
export function getOrCreateJoinId(code: string): string {
  const joinId = readValue(getJoinIdKey(code)) || createUuid();
  writeValue(getJoinIdKey(code), joinId);
  return joinId;
}

export function getSessionToken(code: string): string | undefined {
  return readValue(getSessionTokenKey(code)) || undefined;
}

export function getLastName(): string {
  return readValue(lastNameKey) ?? "";
}

export function saveSession(code: string, sessionToken: string, name: string): void {
  writeValue(lastNameKey, name);
  writeValue(getSessionTokenKey(code), sessionToken);
}

export function deleteSession(code: string): void {
  writeValue(getJoinIdKey(code), undefined);
  writeValue(getSessionTokenKey(code), undefined);
}
