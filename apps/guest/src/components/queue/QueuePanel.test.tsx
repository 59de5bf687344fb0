import { buildTrack } from "@aux-populi/room-client/src/test";
import { fireEvent, screen, within } from "@testing-library/react";
import { describe, expect, it } from "vitest";

import { refreshIntervalMs, unfreezeDelayMs } from "../../hooks/useStableTracks";
import {
  advanceTime,
  buildVoteEvent,
  getButton,
  getTitles,
  renderRoom,
} from "../../test/renderApp";

const trackA = buildTrack("a", { sequence: 1 });
const trackB = buildTrack("b", { sequence: 2 });
const tracks = [trackA, trackB];
const getVoteButton = (id: string) => getButton(new RegExp(`^Vote for Title ${id},`));

describe("votes", () => {
  it("shows a vote before the server answers", async () => {
    const { user } = await renderRoom({ tracks });

    await user.click(getVoteButton("a"));

    expect(getVoteButton("a")).toBePressed();
    expect(getVoteButton("a")).toHaveTextContent("1");
  });

  it("rolls a rejected vote back with the reason", async () => {
    const { user, rejectCommand } = await renderRoom({ tracks });
    await user.click(getVoteButton("a"));

    await rejectCommand("voting_disabled");

    expect(getVoteButton("a")).toHaveTextContent("0");
    expect(screen.getByText("Vote not counted. Voting is off right now.")).toBeVisible();
  });

  it("clears the vote on a second tap", async () => {
    const { user, server } = await renderRoom({ tracks });

    await user.dblClick(getVoteButton("a"));

    expect(server.commands).toMatchObject([
      { payload: { trackId: "a", isVoted: true } },
      { payload: { trackId: "a", isVoted: false } },
    ]);
  });

  it("has no vote buttons in Jukebox mode", async () => {
    await renderRoom({ room: { mode: "jukebox" }, tracks });

    expect(getTitles("Queue")).toEqual(["Title a", "Title b"]);
    expect(screen.queryByRole("button", { name: /vote/i })).toBeNull();
  });

  it.each([{ isSeed: true }, { isFallback: true }])("has no vote button on %o", async (flags) => {
    await renderRoom({ tracks: [buildTrack("a", flags)] });

    expect(screen.queryByRole("button", { name: /vote/i })).toBeNull();
  });
});

describe("order", () => {
  it("follows the votes of other guests", async () => {
    const { commitEvents } = await renderRoom({ tracks });

    commitEvents(buildVoteEvent(trackB, "maya", 1));

    expect(getTitles("Queue")).toEqual(["Title b", "Title a"]);
  });

  it("applies a second change once the refresh interval has passed", async () => {
    const { commitEvents } = await renderRoom({ tracks });
    commitEvents(buildVoteEvent(trackB, "maya", 1));

    commitEvents(buildVoteEvent(trackA, "maya", 2));

    expect(getTitles("Queue")).toEqual(["Title b", "Title a"]);
    await advanceTime(refreshIntervalMs);
    expect(getTitles("Queue")).toEqual(["Title a", "Title b"]);
  });

  it("is frozen under a finger while the counts stay live", async () => {
    const { commitEvents } = await renderRoom({ tracks });
    fireEvent.touchStart(getVoteButton("a"));

    commitEvents(buildVoteEvent(trackB, "maya", 1));

    await advanceTime(5 * unfreezeDelayMs);
    expect(getTitles("Queue")).toEqual(["Title a", "Title b"]);
    expect(getVoteButton("b")).toHaveTextContent("1");
  });

  it("catches up after the finger lifts", async () => {
    const { commitEvents } = await renderRoom({ tracks });
    fireEvent.touchStart(getVoteButton("a"));
    commitEvents(buildVoteEvent(trackB, "maya", 1));

    fireEvent.touchEnd(getVoteButton("a"), { touches: [] });

    await advanceTime(unfreezeDelayMs);
    expect(getTitles("Queue")).toEqual(["Title b", "Title a"]);
  });

  it("catches up after the finger lifts while another one rests outside the list", async () => {
    const { commitEvents } = await renderRoom({ tracks });
    fireEvent.touchStart(getVoteButton("a"));
    commitEvents(buildVoteEvent(trackB, "maya", 1));

    fireEvent.touchEnd(getVoteButton("a"), { touches: [{ target: document.body }] });

    await advanceTime(unfreezeDelayMs);
    expect(getTitles("Queue")).toEqual(["Title b", "Title a"]);
  });

  it("stays frozen while a second finger is on the list", async () => {
    const { commitEvents } = await renderRoom({ tracks });
    fireEvent.touchStart(getVoteButton("a"));
    commitEvents(buildVoteEvent(trackB, "maya", 1));

    fireEvent.touchEnd(getVoteButton("a"), { touches: [{ target: getVoteButton("b") }] });

    await advanceTime(unfreezeDelayMs);
    expect(getTitles("Queue")).toEqual(["Title a", "Title b"]);
  });

  it("is frozen while a mouse button is down", async () => {
    const { user, commitEvents } = await renderRoom({ tracks });
    await user.pointer({ keys: "[MouseLeft>]", target: getVoteButton("a") });

    commitEvents(buildVoteEvent(trackB, "maya", 1));

    expect(getTitles("Queue")).toEqual(["Title a", "Title b"]);
  });

  it("keeps a removed row under a finger, with its vote disabled", async () => {
    const { commitEvents } = await renderRoom({ tracks });
    fireEvent.touchStart(getVoteButton("b"));

    commitEvents({ type: "remove", payload: { tracks: [{ ...trackA, status: "removed" }] } });

    expect(getVoteButton("a")).toBeDisabled();
  });

  it("mounts only the rows near the viewport", async () => {
    const longQueue = Array.from({ length: 450 }, (_, sequence) =>
      buildTrack(`${sequence}`, { sequence }),
    );

    await renderRoom({ tracks: longQueue });

    expect(getTitles("Queue").length).toBeLessThan(30);
  });
});

describe("own requests", () => {
  const ownTrack = { ...trackB, requestedBy: "sam" };

  it.each([
    ["voting", "Yours · in about 3 min"],
    ["jukebox", "Yours · in 3 min"],
  ] as const)("words the wait for %s mode", async (mode, expectedStatus) => {
    await renderRoom({ room: { mode, nextTrackId: "a" }, tracks: [trackA, ownTrack] });

    expect(screen.getByText(expectedStatus)).toBeVisible();
  });

  it("withdraws a track after a confirmation", async () => {
    const { user, server } = await renderRoom({ tracks: [ownTrack] });

    await user.click(getButton("Withdraw Title b"));
    await user.click(within(screen.getByRole("alertdialog")).getByText("Withdraw"));

    expect(server.commands).toMatchObject([{ type: "withdraw", payload: { trackId: "b" } }]);
  });

  it("offers no withdrawal of another requester's track", async () => {
    await renderRoom({ tracks });

    expect(screen.queryByRole("button", { name: /^Withdraw/ })).toBeNull();
  });
});
