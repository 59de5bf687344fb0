import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { buildBattleSnapshot, buildPartySnapshot } from "../../../dev/testing/partySnapshot";
import { advanceTime, pressButton, renderRoom } from "../../../dev/testing/renderApp";
import {
  buildVoteEvent,
  commitEvent,
  disconnectHost,
  getPayloads,
  rejectCommands,
} from "../../../dev/testing/roomServer";

function getRow(title: string) {
  return within(screen.getByTestId("queue-list")).getByRole("button", { name: new RegExp(title) });
}

async function runAccessibilityAction(title: string, actionName: string) {
  fireEvent(getRow(title), "accessibilityAction", { nativeEvent: { actionName } });
  await advanceTime(10);
}

describe("Queue", () => {
  it("says that an empty queue is empty", async () => {
    await renderRoom("/room/queue");

    expect(screen.getByText("The queue is empty.")).toBeOnTheScreen();
  });

  it("shows the length of the queue and each track's votes", async () => {
    await renderRoom("/room/queue", buildPartySnapshot());

    expect(screen.getByText("3 songs · 10 min")).toBeOnTheScreen();
    expect(within(getRow("Kitchen Disco")).getByLabelText("3 votes")).toBeOnTheScreen();
  });

  it("shows no votes in Jukebox mode", async () => {
    await renderRoom("/room/queue", buildPartySnapshot({ mode: "jukebox" }));

    expect(screen.getAllByTestId("queue-row")).toHaveLength(3);
    expect(screen.queryByLabelText(/vote/, { includeHiddenElements: true })).toBeNull();
  });

  it("moves the track with the most votes to the top", async () => {
    const { server } = await renderRoom("/room/queue", buildPartySnapshot());

    await commitEvent(server, buildVoteEvent("limelight", 6, "limelight"));

    expect(getRow("Limelight")).toHaveTextContent(/Up next/);
  });

  it("keeps the order while a finger is on the list", async () => {
    const { server } = await renderRoom("/room/queue", buildPartySnapshot());
    fireEvent(screen.getByTestId("queue-list"), "touchStart");

    await commitEvent(server, buildVoteEvent("limelight", 6, "limelight"));

    expect(getRow("Orbit Me")).toHaveTextContent(/Up next/);
    expect(within(getRow("Limelight")).getByLabelText("6 votes")).toBeOnTheScreen();
  });

  it("applies the new order when the finger lifts", async () => {
    const { server } = await renderRoom("/room/queue", buildPartySnapshot());
    fireEvent(screen.getByTestId("queue-list"), "touchStart");
    await commitEvent(server, buildVoteEvent("limelight", 6, "limelight"));

    fireEvent(screen.getByTestId("queue-list"), "touchEnd");

    expect(getRow("Limelight")).toHaveTextContent(/Up next/);
  });

  it.each([
    ["remove", false],
    ["block", true],
  ])("sends remove for the accessibility action %s", async (actionName, shouldBlock) => {
    const { server } = await renderRoom("/room/queue", buildPartySnapshot());

    await runAccessibilityAction("Limelight", actionName);

    expect(getPayloads(server, "remove")).toEqual([{ trackId: "limelight", shouldBlock }]);
  });

  it.each([
    ["Remove", false],
    ["Remove and block", true],
  ])("sends remove for %s on a swiped row", async (buttonName, shouldBlock) => {
    const { server } = await renderRoom("/room/queue", buildPartySnapshot());
    fireEvent(getRow("Limelight"), "swipeableOpenStartDrag");

    await pressButton(buttonName);

    expect(getPayloads(server, "remove")).toEqual([{ trackId: "limelight", shouldBlock }]);
  });

  it("offers Retry when a removal fails", async () => {
    const { server } = await renderRoom("/room/queue", buildPartySnapshot());
    rejectCommands(server, "remove", "unavailable");
    await runAccessibilityAction("Limelight", "remove");

    await pressButton("Retry");

    expect(getPayloads(server, "remove")).toHaveLength(2);
  });

  it("disables removal while offline", async () => {
    const { server } = await renderRoom("/room/queue", buildPartySnapshot());
    await disconnectHost(server);

    fireEvent.press(getRow("Limelight"));

    expect(screen.getByRole("button", { name: "Remove" })).toBeDisabled();
  });

  it("pauses from the mini player", async () => {
    const { music } = await renderRoom("/room/queue", buildPartySnapshot());

    await pressButton("Pause");

    expect(music.getAudibleCatalogId()).toBeNull();
  });
});

describe("Queue in Battle mode", () => {
  const snapshot = buildBattleSnapshot();
  const decidedBattle = {
    ...snapshot.battle!,
    status: "decided",
    winnerTrackId: "orbit-me",
  } as const;

  it("shows the pair with its votes, apart from the waiting tracks", async () => {
    await renderRoom("/room/queue", buildBattleSnapshot());

    expect(screen.getByLabelText("Orbit Me: 4 votes. Kitchen Disco: 2 votes.")).toBeOnTheScreen();
    expect(screen.getByTestId("queue-row")).toHaveTextContent(/Limelight/);
  });

  it("counts down to the closing position", async () => {
    const { music } = await renderRoom("/room/queue", buildBattleSnapshot());
    await advanceTime(1000);

    act(() => music.seekTo(123_000));

    expect(screen.getByText("Closes in 1:12")).toBeOnTheScreen();
  });

  it("reveals the result for a few seconds", async () => {
    const { server } = await renderRoom("/room/queue", buildBattleSnapshot());

    await commitEvent(server, { type: "battleResult", payload: { battle: decidedBattle } });
    expect(screen.getByText(/Theo wins 4–2/)).toBeOnTheScreen();
    await advanceTime(4000);

    expect(screen.queryByText(/Theo wins 4–2/)).toBeNull();
    expect(getRow("Orbit Me")).toHaveTextContent(/Winner/);
  });

  it("lists the other track when a decided winner is removed", async () => {
    const { server } = await renderRoom("/room/queue", {
      ...buildBattleSnapshot(),
      battle: decidedBattle,
    });
    const removedTrack = { ...snapshot.tracks[1]!, status: "removed" } as const;

    await commitEvent(server, {
      type: "remove",
      payload: { room: { ...snapshot.room, nextTrackId: "kitchen-disco" }, tracks: [removedTrack] },
    });

    expect(getRow("Kitchen Disco")).toHaveTextContent(/Up next/);
  });

  it("removes and blocks a battling track", async () => {
    const { server } = await renderRoom("/room/queue", buildBattleSnapshot());
    fireEvent.press(getRow("Kitchen Disco"));

    await pressButton("Remove and block");

    expect(getPayloads(server, "remove")).toEqual([
      { trackId: "kitchen-disco", shouldBlock: true },
    ]);
  });
});
