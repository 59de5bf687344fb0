import type { SearchResult } from "@aux-populi/api";
import { act, waitFor } from "@testing-library/react";
import { expect } from "vitest";

import { getButton, renderRoom, type SnapshotOverrides } from "./renderApp";

export function buildResult(id: string, overrides: Partial<SearchResult> = {}): SearchResult {
  const song = { title: `Title ${id}`, artist: `Artist ${id}`, durationMs: 180_000 };
  return { catalogId: `song-${id}`, artworkUrl: "", ...song, ...overrides };
}

/** Opens the search and types "disco". The server has not answered yet. */
export async function startSearch(overrides?: SnapshotOverrides) {
  const app = await renderRoom(overrides);
  const { user, server } = app;
  const waitForSearch = (term: string) =>
    waitFor(() => expect(server.commands.at(-1)).toMatchObject({ payload: { term } }));
  const answerSearch = (
    results: SearchResult[],
    isLimited = false,
    command = server.commands.at(-1),
  ) => act(async () => server.acknowledgeCommand({ search: { results, isLimited } }, command));
  await user.click(getButton(/^Request a song|^Requests are paused/));
  await user.paste("disco");
  await waitForSearch("disco");
  return { ...app, waitForSearch, answerSearch };
}
