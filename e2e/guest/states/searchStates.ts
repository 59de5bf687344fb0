import { getSong } from "../../support/catalog";
import { openPlayingParty } from "../Party";
import type { Walkthrough } from "./walkthrough";

export const visitSearchStates: Walkthrough = async (openParty, visitState) => {
  const party = await openPlayingParty(openParty);
  const { host } = party;
  const guest = await party.joinInBrowser();
  const { page } = guest;
  // Gives one term a result in every state.
  const listSongs = (term: string, titles: string[]): void => {
    host.songs = titles.map(getSong).map((song) => ({ ...song, artist: `${song.artist} ${term}` }));
  };

  await guest.searchSongs("");
  await visitState("search-idle", page.getByText("What's your song?"));
  await guest.searchSongs("polka for llamas");
  await visitState("search-no-results", page.getByText("No songs found."));

  host.shouldAnswerSearches = false;
  await guest.searchSongs("slow library");
  await visitState("search-loading", page.getByRole("progressbar", { name: "Searching" }));
  await visitState("search-failed", guest.getButton("Retry"));
  host.shouldAnswerSearches = true;

  listSongs("Live", [
    "Kitchen Disco",
    "Limelight",
    "Big Yellow Feeling",
    "Último Tren",
    "Untitled Demo",
    "Midnight Postcard",
  ]);
  await guest.searchSongs("live");
  await guest.getButton("Request Big Yellow Feeling").click();
  await visitState("search", page.getByText("Big Yellow Feeling is in the queue."));

  await guest.getButton("Request Limelight").click();
  await guest.getButton("Request Último Tren").click();
  await visitState("search-limit", page.getByText("You have 3 songs waiting."));
  await guest.getButton("Clear search").click();
  await guest.dismissToast();
  await visitState("search-own-requests", guest.queue);

  await host.advanceTrack();
  const blockedTrack = await host.waitForTrack("Limelight");
  await host.client.sendCommand("remove", { trackId: blockedTrack.id, shouldBlock: true });
  await host.client.sendCommand("settings", {
    isExplicitBlocked: true,
    maxDurationMs: 600_000,
    repeatCooldownMs: 3_600_000,
  });
  listSongs("Band", [
    "Spin Cycle",
    "Last Call Lullaby",
    "One Breath Over",
    "Limelight",
    "Midnight Postcard",
    "Orbit Me",
  ]);
  await guest.searchSongs("band");
  await visitState("search-restrictions", page.getByText("Played too recently"));

  await host.client.sendCommand("settings", { areRequestsPaused: true });
  await visitState("search-requests-paused", page.getByText("The host paused requests."));
};
