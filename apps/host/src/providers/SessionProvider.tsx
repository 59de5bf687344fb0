import { createApiClient, type ApiClient } from "@aux-populi/api";
import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";
import { useStore } from "zustand";

import type { Services } from "~/services/Services";
import { createSessionStore, type SessionState, type SessionStore } from "~/stores/sessionStore";

import { useServices } from "./ServicesProvider";

interface SessionContextValue {
  store: SessionStore;
  api: ApiClient;
}

const SessionContext = createContext<SessionContextValue | null>(null);

function createSessionContextValue(services: Services): SessionContextValue {
  const store = createSessionStore(services.secureStorage);
  const api = createApiClient({
    baseUrl: services.apiUrl,
    fetch: services.fetch,
    getToken: () => store.getState().token,
    onUnauthorized: () => void store.getState().endSession("expired"),
  });
  return { store, api };
}

export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [value] = useState(() => createSessionContextValue(services));
  useEffect(() => void value.store.getState().restoreSession(), [value]);
  return <SessionContext value={value}>{children}</SessionContext>;
}

function useSessionContext(): SessionContextValue {
  const value = use(SessionContext);
  if (!value) throw new Error("useSessionContext: no SessionProvider above this component");
  return value;
}

export function useSession<Selection>(selector: (state: SessionState) => Selection): Selection {
  return useStore(useSessionContext().store, selector);
}

/** Returns the API client, which sends the session token and ends the session on a 401. */
export function useApi(): ApiClient {
  return useSessionContext().api;
}

export function useIsSignedIn(): boolean {
  return useSession((state) => state.status === "signedIn");
}
