import { GuestPage } from "../../pages/GuestPage";
import { generateSongs } from "../../support/catalog";
import { NetworkSwitch } from "../../support/NetworkSwitch";
import { openPlayingParty } from "../Party";
import { longGuestName, longRoomName, type Walkthrough } from "./walkthrough";

export const visitVotingStates: Walkthrough = async (openParty, visitState) => {
  const party = await openPlayingParty(openParty);
  const guest = await party.joinInBrowser();
  const { page } = guest;
  await guest.requestSong("Slow Wave Summer");
  await guest.dismissToast();
  await party.requestSongs(["Zoë", "Big Yellow Feeling"], ["Theo", "Último Tren"]);
  await party.host.enqueueSong("Limelight");
  await party.voteForSong("Orbit Me", "Maya", "Theo", "Priya", "Zoë");
  await party.voteForSong("Kitchen Disco", "Maya", "Priya", "Zoë");
  await party.voteForSong("Limelight", "Maya");
  await guest.voteForSong("Orbit Me");
  await guest.voteForSong("Slow Wave Summer");
  await visitState("voting", guest.queueTitles.nth(3).filter({ hasText: "Limelight" }));

  await guest.getButton("Withdraw Slow Wave Summer").click();
  await visitState("withdraw-sheet", page.getByRole("alertdialog"));
  await guest.getButton("Keep it").click();

  await party.host.advanceTrack();
  await party.host.advanceTrack();
  await party.host.client.sendCommand("modeChange", { mode: "jukebox" });
  await guest.queueTitles.first().filter({ hasText: "Slow Wave Summer" }).waitFor();
  await visitState("pending-mode-own-next", page.getByText("Jukebox starts after this song."));

  await party.host.advanceTrack();
  await party.host.enqueueSong("Rooftop Season", "seed");
  await party.host.client.sendCommand("settings", { areRequestsPaused: true, isLocked: true });
  await visitState("jukebox-requests-paused", guest.getButton("Requests are paused"));

  await guest.openTab("played");
  await visitState("played", guest.playedTitles.first());
};

export const visitEmptyStates: Walkthrough = async (openParty, visitState) => {
  const party = await openParty({ theme: "citrus" });
  const guest = await party.joinInBrowser();
  const { page } = guest;
  await visitState("idle", page.getByText("The queue is wide open."));

  await guest.openTab("played");
  await party.host.client.sendCommand("pause", {});
  await visitState("idle-paused-played", page.getByText("Starting soon", { exact: true }));

  await guest.openTab("queue");
  await party.host.client.sendCommand("modeChange", { mode: "battle" });
  await visitState("battle-empty", page.getByText("No battle yet."));
};

export const visitConnectionStates: Walkthrough = async (openParty, visitState) => {
  const party = await openPlayingParty(openParty, { theme: "lagoon" });
  const page = await party.openPage();
  const network = await NetworkSwitch.attachToPage(page);
  const guest = await new GuestPage(page).joinRoom(party.host.code, "Sam");
  await guest.searchSongs("Juno");
  await guest.resultTitles.first().waitFor();
  await guest.closeSearch();

  await network.disconnect();
  await visitState("reconnecting", page.getByText("Reconnecting…"));
  await guest.searchSongs("disco");
  await visitState("search-offline", page.getByText("No connection."));
  await guest.closeSearch();
  await network.reconnect();

  party.host.disconnect();
  await visitState("host-offline", page.getByText("Waiting for the host."));
  await party.server.advanceClock(61_000);
  await visitState("host-disconnected", page.getByText("Host disconnected."));
  await guest.searchSongs("Juno");
  await visitState("search-limited", page.getByText("Results are limited."));

  await page.routeWebSocket(/\/ws\?/, () => undefined);
  await page.reload();
  await visitState("loading", page.getByRole("progressbar", { name: "Loading the room" }));
};

export const visitBattleStates: Walkthrough = async (openParty, visitState) => {
  const party = await openPlayingParty(openParty, { mode: "battle", theme: "violet" });
  const guest = await party.joinInBrowser();
  const { page } = guest;
  await guest.requestSong("Slow Wave Summer");
  await guest.dismissToast();
  await party.requestSongs(
    ["Theo", "Último Tren"],
    ["Theo", "Limelight"],
    ["Zoë", "Parade of One"],
  );
  await party.voteForSong("Orbit Me", "Maya", "Theo", "Zoë");
  await party.voteForSong("Kitchen Disco", "Priya");
  await guest.voteInBattle("Orbit Me");
  await visitState("battle", page.getByRole("img", { name: "Votes: 4 to 1" }));

  await party.host.reportPosition(196_000);
  await visitState("battle-result", page.getByText("Winner"));

  await party.host.advanceTrack();
  await party.voteForSong("Último Tren", "Theo");
  await party.host.advanceTrack();
  await page.getByText("Lost its battle").waitFor();
  await guest.dismissToast();
  await guest.getButton("Request again: Slow Wave Summer").scrollIntoViewIfNeeded();
  await visitState("battle-request-again", page.getByText("Lost its battle"));

  await guest.openTab("crew");
  await visitState("crew", page.getByText("🔥×2"));
};

export const visitLongTextStates: Walkthrough = async (openParty, visitState) => {
  const party = await openParty({ name: longRoomName, theme: "gold", hasPass: true });
  await party.requestSongs(
    [longGuestName, "long-title"],
    ["ليلى عبد الرحمن", "raqsat-muntasaf"],
    ["さくら🌸", "mayonaka-dance-floor"],
    ["<i>Eve</i>", "bold-moves"],
    [longGuestName, "untitled-demo"],
  );
  for (let index = 5; index < 150; index += 1) await party.getGuest(`Guest ${index}`);
  const { tracks } = party.host.getState();
  const requestedIds = Object.values(tracks).map(({ catalogId }) => catalogId);
  for (const song of generateSongs(450).filter(
    ({ catalogId }) => !requestedIds.includes(catalogId),
  )) {
    await party.host.client.sendCommand("enqueue", { song, kind: "pick" });
  }
  const guest = await party.joinInBrowser("Bartholomew Maximili");
  await visitState("long-voting", guest.queue);

  await guest.openTab("crew");
  await visitState("long-crew", guest.crewNames.first());

  await guest.openTab("queue");
  await party.host.client.sendCommand("modeChange", { mode: "battle" });
  await party.host.advanceTrack();
  await visitState("long-battle", guest.battle);
};
