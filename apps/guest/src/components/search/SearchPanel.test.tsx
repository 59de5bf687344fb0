import type { ErrorCode, SearchResult } from "@aux-populi/api";
import { buildRoom, buildTrack } from "@aux-populi/room-client/src/test";
import { act, screen, waitFor } from "@testing-library/react";
import { describe, expect, it } from "vitest";

import {
  buildResult,
  buildVoteEvent,
  getButton,
  getTitles,
  renderRoom,
  type SnapshotOverrides,
} from "../../test/renderApp";

const defaultSettings = buildRoom().settings;

/** Opens the search and types "disco". The server has not answered yet. */
async function startSearch(overrides?: SnapshotOverrides) {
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

describe("searching", () => {
  it("shows skeleton rows until the first response", async () => {
    await startSearch();

    expect(screen.getByRole("progressbar", { name: "Searching" })).toBeVisible();
  });

  it("ignores a late response to an earlier term", async () => {
    const { user, server, waitForSearch, answerSearch } = await startSearch();
    await user.keyboard("s");
    await waitForSearch("discos");
    await answerSearch([buildResult("new")]);

    await answerSearch([buildResult("old")], false, server.commands[0]);

    expect(getTitles("Results")).toEqual(["Title new"]);
  });

  it("keeps the field's focus through a live update", async () => {
    const track = buildTrack("a");
    const { commitEvents, answerSearch } = await startSearch({ tracks: [track] });
    await answerSearch([buildResult("a")]);

    commitEvents(buildVoteEvent(track, "maya", 1));

    expect(screen.getByRole("searchbox")).toHaveFocus();
  });

  it("offers no Retry when nothing matches", async () => {
    const { answerSearch } = await startSearch();

    await answerSearch([]);

    expect(screen.getByText("No songs found.")).toBeVisible();
    expect(screen.queryByText("Retry")).toBeNull();
  });

  it("repeats a failed search on Retry", async () => {
    const { user, rejectCommand, answerSearch } = await startSearch();
    await rejectCommand("search_timeout");

    await user.click(getButton("Retry"));
    await answerSearch([buildResult("a")]);

    expect(getTitles("Results")).toEqual(["Title a"]);
  });

  it("says when the results are limited", async () => {
    const { answerSearch } = await startSearch();

    await answerSearch([buildResult("a")], true);

    expect(screen.getByText("Results are limited.")).toBeVisible();
  });

  it("sends a term that was typed offline after reconnecting", async () => {
    const { user, answerSearch, closeConnection, acceptConnection, waitForSearch } =
      await startSearch();
    await answerSearch([]);
    await closeConnection();
    await user.keyboard("s");

    await acceptConnection();

    await waitForSearch("discos");
  });

  it("repeats the search when the host changes a restriction", async () => {
    const { server, commitEvents, answerSearch } = await startSearch();
    await answerSearch([buildResult("a")]);
    const room = buildRoom({ settings: { ...defaultSettings, isExplicitBlocked: true } });

    commitEvents({ type: "settings", payload: { room } });

    expect(server.commands).toMatchObject([{ type: "search" }, { type: "search" }]);
  });

  it("returns the focus to the request button on Done", async () => {
    const { user } = await startSearch();

    await user.click(getButton("Done"));

    await waitFor(() => expect(getButton(/^Request a song/)).toHaveFocus());
  });
});

describe("requesting", () => {
  it("confirms a request and counts it", async () => {
    const { user, server, answerSearch, commitEvents } = await startSearch();
    await answerSearch([buildResult("a")]);

    await user.click(getButton("Request Title a"));
    commitEvents({
      type: "request",
      payload: { tracks: [buildTrack("a", { requestedBy: "sam" })] },
    });
    await act(async () => server.acknowledgeCommand());

    expect(screen.getByText("Title a is in the queue.")).toBeVisible();
    expect(screen.getByText("2 of 3 requests left")).toBeVisible();
    expect(getButton("Requested Title a")).toHaveFocus();
  });

  it("sends one request for a double tap", async () => {
    const { user, server, answerSearch } = await startSearch();
    await answerSearch([buildResult("a")]);

    await user.dblClick(getButton("Request Title a"));

    expect(server.commands.filter(({ type }) => type === "request")).toHaveLength(1);
  });

  it("gives the reason for a rejected request", async () => {
    const { user, answerSearch, rejectCommand } = await startSearch();
    await answerSearch([buildResult("a")]);
    await user.click(getButton("Request Title a"));

    await rejectCommand("queue_full");

    expect(screen.getByText("Couldn't request that. The queue is full.")).toBeVisible();
  });

  it.each<[ErrorCode, string]>([
    ["song_playing", "Playing now"],
    ["song_blocked", "Blocked by the host"],
    ["song_explicit", "No explicit songs in this room"],
    ["song_too_long", "Too long for this room (10 min max)"],
    ["song_in_cooldown", "Played too recently"],
  ])("explains %s instead of offering a request", async (rejectionCode, expectedReason) => {
    const settings = { ...defaultSettings, maxDurationMs: 600_000 };
    const { answerSearch } = await startSearch({ room: { settings } });

    await answerSearch([buildResult("a", { rejectionCode })]);

    expect(screen.getByRole("listitem")).toHaveTextContent(expectedReason);
    expect(screen.queryByRole("button", { name: "Request Title a" })).toBeNull();
  });

  it("offers a vote on a queued song in Voting mode", async () => {
    const { answerSearch } = await startSearch({ tracks: [buildTrack("a", { votes: 4 })] });

    await answerSearch([buildResult("a", { rejectionCode: "song_queued" })]);

    expect(getButton("Vote for Title a, 4 votes")).toBeEnabled();
  });

  it("offers no vote on a queued song in Jukebox mode", async () => {
    const { answerSearch } = await startSearch({
      room: { mode: "jukebox" },
      tracks: [buildTrack("a")],
    });

    await answerSearch([buildResult("a", { rejectionCode: "song_queued" })]);

    expect(screen.getByRole("listitem")).toHaveTextContent(/Already queued$/);
  });

  it("offers a request once the queued track is removed", async () => {
    const { answerSearch, commitEvents } = await startSearch({ tracks: [buildTrack("a")] });
    await answerSearch([buildResult("a", { rejectionCode: "song_queued" })]);

    commitEvents({ type: "remove", payload: { tracks: [buildTrack("a", { status: "removed" })] } });

    expect(getButton("Request Title a")).toBeEnabled();
  });

  it("offers a request for a queued fallback track", async () => {
    const { answerSearch } = await startSearch({ tracks: [buildTrack("a", { isFallback: true })] });

    await answerSearch([buildResult("a")]);

    expect(getButton("Request Title a")).toBeEnabled();
  });

  it("explains the request limit", async () => {
    const tracks = ["x", "y", "z"].map((id) => buildTrack(id, { requestedBy: "sam" }));
    const { answerSearch } = await startSearch({ tracks });

    await answerSearch([buildResult("a")]);

    expect(screen.getByText("You have 3 songs waiting.")).toBeVisible();
    expect(getButton("Request Title a")).toBeDisabled();
  });

  it("explains paused requests", async () => {
    const settings = { ...defaultSettings, areRequestsPaused: true };
    const { answerSearch } = await startSearch({ room: { settings } });

    await answerSearch([buildResult("a")]);

    expect(screen.getByText("The host paused requests.")).toBeVisible();
    expect(getButton("Request Title a")).toBeDisabled();
  });
});
