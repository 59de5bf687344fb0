import { buildBattle, buildGuest, buildTrack } from "@aux-populi/room-client/src/test";
import { screen } from "@testing-library/react";
import { expect, it } from "vitest";

import { advanceTime, getButton, renderRoom, type SnapshotOverrides } from "../../test/renderApp";

const battleTracks = [
  buildTrack("now", { status: "playing" }),
  buildTrack("a", { status: "battling", requestedBy: "maya" }),
  buildTrack("b", { status: "battling", requestedBy: "sam" }),
];
const retiredTrack = buildTrack("lost", { status: "retired", requestedBy: "sam", sequence: 1 });
const decidedBattle = buildBattle({ status: "decided", winnerTrackId: "a", votesA: 2, votesB: 1 });

function renderBattle({ room, ...overrides }: SnapshotOverrides = {}) {
  return renderRoom({
    room: { mode: "battle", battleId: "battle", nowPlayingId: "now", ...room },
    battle: buildBattle({ votesA: 2, votesB: 1 }),
    tracks: battleTracks,
    ...overrides,
  });
}

it("sends a vote with the battle's id", async () => {
  const { user, server } = await renderBattle();

  await user.click(getButton("Vote for Title b"));

  expect(server.commands).toMatchObject([
    { type: "vote", payload: { battleId: "battle", trackId: "b", isVoted: true } },
  ]);
});

it("moves the viewer's vote across the bar before the server answers", async () => {
  const { user } = await renderBattle({
    viewer: { role: "guest", guestId: "sam", votedTrackIds: [], battleVoteTrackId: "a" },
  });

  await user.click(getButton("Vote for Title b"));

  expect(screen.getByRole("img", { name: "Votes: 1 to 2" })).toBeVisible();
  expect(getButton("Your pick: Title b")).toBePressed();
});

it("counts down to the closing position", async () => {
  await renderBattle();

  await advanceTime(106_000);

  expect(screen.getByRole("timer")).toHaveTextContent(/^Closes in 0:\d\d$/);
});

it("freezes the countdown while the song is paused", async () => {
  await renderBattle({ room: { isPlaying: false, positionMs: 93_000 } });

  await advanceTime(10_000);

  expect(screen.getByRole("timer")).toHaveTextContent("Paused at 1:12");
});

it("shows the requester's streak on the card", async () => {
  await renderBattle({ guests: [buildGuest("maya", { name: "Maya", streak: 2 })] });

  expect(screen.getByRole("article", { name: "Title a" })).toHaveTextContent("Maya🔥×2");
});

it("reveals the winner and ends the vote", async () => {
  const { commitEvents } = await renderBattle();

  commitEvents({ type: "battleResult", payload: { battle: decidedBattle } });

  expect(screen.getByRole("article", { name: "Title a" })).toHaveTextContent("Winner");
  expect(screen.queryByRole("button", { name: /^Vote for/ })).toBeNull();
});

it("announces the winner while another tab is open", async () => {
  const { user, commitEvents } = await renderBattle();
  await user.click(screen.getByRole("tab", { name: "Crew" }));

  commitEvents({ type: "battleResult", payload: { battle: decidedBattle } });

  expect(screen.getByText("Title a wins the battle!")).toBeVisible();
});

it("does not call the leader of an open battle next", async () => {
  await renderBattle({ room: { nextTrackId: "b" } });

  expect(screen.queryByText("Your song is next!")).toBeNull();
});

it("tells a guest with three wins that they sit out", async () => {
  await renderBattle({ room: { excludedGuestId: "sam" } });

  expect(screen.getByText("You sit out one battle.")).toBeVisible();
});

it("requests a song that lost its battle again", async () => {
  const { user, server } = await renderBattle({ tracks: [...battleTracks, retiredTrack] });

  await user.click(getButton("Request again: Title lost"));

  expect(server.commands).toMatchObject([{ type: "request", payload: { catalogId: "song-lost" } }]);
});

it("stops offering a lost song once it is requested again", async () => {
  const newTrack = buildTrack("again", { catalogId: "song-lost", sequence: 2 });

  await renderBattle({ tracks: [...battleTracks, retiredTrack, newTrack] });

  expect(screen.queryByText("Request again")).toBeNull();
});

it("gives the win to the other track when the host removes the winner", async () => {
  const tracks = battleTracks.filter(({ id }) => id !== "a");

  await renderBattle({ battle: decidedBattle, tracks });

  expect(screen.getByRole("article", { name: "Title b" })).toHaveTextContent("Winner");
});
