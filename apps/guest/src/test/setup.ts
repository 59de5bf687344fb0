import "@testing-library/jest-dom/vitest";

import { cleanup, configure } from "@testing-library/react";
import { afterEach, beforeEach, vi } from "vitest";

import { dismissToast } from "../stores/toast";

configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => {
  vi.useFakeTimers({ shouldAdvanceTime: true, advanceTimeDelta: 5 });
  // jsdom has no layout, scrolling or media queries.
  document.documentElement.style.fontSize = "16px";
  vi.stubGlobal("scrollTo", vi.fn());
  vi.stubGlobal("matchMedia", (query: string) => ({ matches: query.includes("reduced-motion") }));
});

afterEach(() => {
  cleanup();
  dismissToast();
  localStorage.clear();
  vi.useRealTimers();
});
