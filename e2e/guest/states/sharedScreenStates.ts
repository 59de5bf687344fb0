import { longGuestName, longRoomName, type Walkthrough } from "./walkthrough";

export const visitDisplayStates: Walkthrough = async (openParty, visitState) => {
  const party = await openParty();
  const { host } = party;
  const page = await party.openDisplay();
  await visitState("display-idle", page.getByText("Nothing yet"));

  await party.requestSongs(
    ["Maya", "Midnight Postcard"],
    ["Theo", "Orbit Me"],
    ["Priya", "Kitchen Disco"],
    ["Sam", "Slow Wave Summer"],
    ["Theo", "Limelight"],
  );
  await host.reportPosition(88_000);
  await party.voteForSong("Orbit Me", "Maya", "Theo", "Sam");
  await party.voteForSong("Kitchen Disco", "Maya", "Priya");
  await visitState("display-voting", page.getByText("Slow Wave Summer"));

  await host.client.sendCommand("settings", { theme: "violet" });
  await host.client.sendCommand("modeChange", { mode: "battle" });
  await host.advanceTrack();
  await party.voteForSong("Slow Wave Summer", "Sam", "Maya", "Theo");
  await party.voteForSong("Kitchen Disco", "Priya");
  await visitState("display-battle", page.getByRole("img", { name: "Votes: 1 to 3" }));

  await host.reportPosition(190_000);
  await visitState("display-battle-result", page.getByText("Wins 3 to 1"));
  await page.getByText("Wins 3 to 1").waitFor({ state: "hidden" });
  await visitState("display-battle-decided", page.getByText("Voting closed"));

  await host.endRoom();
  await visitState("display-ended", page.getByText("The party has ended"));
  await page.goto(`/r/${host.code}/display`);
  await visitState("display-invalid-link", page.getByText("This link doesn't work"));

  const longParty = await openParty({ name: longRoomName, theme: "gold" });
  await longParty.requestSongs(
    [longGuestName, "long-title"],
    ["ليلى عبد الرحمن", "raqsat-muntasaf"],
    ["さくら🌸", "mayonaka-dance-floor"],
    [longGuestName, "bold-moves"],
  );
  const longPage = await longParty.openDisplay();
  await longPage.waitForLoadState("networkidle");
  longParty.host.disconnect();
  await longPage.getByText("Waiting for the host.").waitFor();
  await longParty.server.advanceClock(61_000);
  await visitState("display-long-host-disconnected", longPage.getByText("Host disconnected."));
};

export const visitPosterStates: Walkthrough = async (openParty, visitState) => {
  const party = await openParty();
  const page = await party.openPage();
  await page.goto(`/r/${party.host.code}/poster`);
  await visitState("poster", page.getByRole("article"));

  const longParty = await openParty({ name: longRoomName, theme: "lagoon" });
  await page.goto(`/r/${longParty.host.code}/poster`);
  await visitState("poster-long", page.getByRole("article"));

  await page.goto("/r/AAAAAA/poster");
  await visitState("poster-not-found", page.getByText("Room not found."));
};
