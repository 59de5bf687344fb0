import { buildRoom, buildTrack } from "@aux-populi/room-client/src/test";
import { fireEvent, screen, waitFor } from "@testing-library/react";
import { describe, expect, it, vi } from "vitest";

import { buildVoteEvent, getButton, getTitles } from "../../test/renderApp";
import { buildResult, startSearch } from "../../test/startSearch";

const defaultSettings = buildRoom().settings;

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

  it("shows the results of a term that is cleared and typed again at once", async () => {
    const { answerSearch } = await startSearch();
    await answerSearch([buildResult("a")]);

    fireEvent.change(screen.getByRole("searchbox"), { target: { value: "" } });
    fireEvent.change(screen.getByRole("searchbox"), { target: { value: "disco" } });

    expect(getTitles("Results")).toEqual(["Title a"]);
  });

  it("keeps the results when their refresh after a song change fails", async () => {
    const { answerSearch, commitEvents, rejectCommand } = await startSearch();
    await answerSearch([buildResult("a")]);
    commitEvents({ type: "skip", payload: { room: buildRoom({ nowPlayingId: "next" }) } });

    await rejectCommand("search_timeout");

    expect(getTitles("Results")).toEqual(["Title a"]);
  });

  it("stays open when Escape cancels an input method's composition", async () => {
    await startSearch();
    const navigateBack = vi.spyOn(window.history, "back");

    fireEvent.keyDown(screen.getByRole("searchbox"), { key: "Escape", isComposing: true });

    expect(navigateBack).not.toHaveBeenCalled();
  });

  it("closes a touch keyboard on its Search key", async () => {
    const { user } = await startSearch();
    vi.stubGlobal("matchMedia", (query: string) => ({ matches: query === "(pointer: coarse)" }));

    await user.keyboard("{Enter}");

    expect(screen.getByRole("searchbox")).not.toHaveFocus();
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
