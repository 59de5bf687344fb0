import type { ErrorCode } from "@aux-populi/api";
import { buildRoom, buildTrack } from "@aux-populi/room-client/src/test";
import { act, screen } from "@testing-library/react";
import { describe, expect, it } from "vitest";

import { getButton } from "../../test/renderApp";
import { buildResult, startSearch } from "../../test/startSearch";

const defaultSettings = buildRoom().settings;

describe("requesting", () => {
  async function completeRequest() {
    const { user, server, answerSearch, commitEvents } = await startSearch();
    await answerSearch([buildResult("a")]);

    await user.click(getButton("Request Title a"));
    commitEvents({
      type: "request",
      payload: { tracks: [buildTrack("a", { requestedBy: "sam" })] },
    });
    await act(async () => server.acknowledgeCommand());
  }

  it("confirms a request in a toast", async () => {
    await completeRequest();

    expect(screen.getByText("Title a is in the queue.")).toBeVisible();
  });

  it("counts a request against the limit", async () => {
    await completeRequest();

    expect(screen.getByText("2 of 3 requests left")).toBeVisible();
  });

  it("keeps the focus on the button of a requested song", async () => {
    await completeRequest();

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
