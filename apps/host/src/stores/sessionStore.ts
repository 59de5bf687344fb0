import { createStore, type StoreApi } from "zustand";

import type { SecureStorage } from "~/services/SecureStorage";

export const sessionTokenKey = "sessionToken";

export interface SessionState {
  /** `expired` is signed out because the server rejected the token. */
  status: "loading" | "signedOut" | "expired" | "signedIn";
  token: string | null;
  restoreSession(): Promise<void>;
  startSession(token: string): Promise<void>;
  endSession(status: "signedOut" | "expired"): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(secureStorage: SecureStorage): SessionStore {
  return createStore<SessionState>((set) => ({
    status: "loading",
    token: null,
    async restoreSession() {
      // Android cannot decrypt a value that was restored from another device's backup.
      const token = await secureStorage.getItem(sessionTokenKey).catch(() => null);
      set({ token, status: token ? "signedIn" : "signedOut" });
    },
    async startSession(token) {
      await secureStorage.setItem(sessionTokenKey, token);
      set({ token, status: "signedIn" });
    },
    async endSession(status) {
      set({ token: null, status });
      await secureStorage.removeItem(sessionTokenKey);
    },
  }));
}
