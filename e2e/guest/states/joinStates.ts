import { GuestPage } from "../../pages/GuestPage";
import { longRoomName, type Walkthrough } from "./walkthrough";

export const visitJoinStates: Walkthrough = async (openParty, visitState) => {
  const party = await openParty();
  const page = await party.openPage();
  const guest = new GuestPage(page);

  await page.goto("/");
  await visitState("join-empty", guest.joinButton);
  await guest.codeField.fill("AAAAAA");
  await visitState("join-not-found", page.getByText("Room not found."));

  await page.goto(party.host.room.joinUrl);
  await guest.joinButton.click();
  await visitState("join-name-empty", page.getByText("Enter your name."));
  await guest.nameField.fill("Sam");
  await visitState("join", page.getByRole("heading", { name: "Rooftop Friday" }));

  await page.context().setOffline(true);
  await guest.joinButton.click();
  await visitState("join-offline", guest.getButton("Retry"));
  await page.context().setOffline(false);

  for (let index = 0; index < party.host.room.cap; index += 1)
    await party.getGuest(`Guest ${index}`);
  await guest.getButton("Retry").click();
  await visitState("join-full", page.getByText("Room is full."));

  const lockedParty = await openParty({ name: longRoomName, theme: "gold" });
  await lockedParty.host.client.sendCommand("settings", { isLocked: true });
  await guest.submitJoinForm(lockedParty.host.code, "Sam");
  await visitState("join-locked", page.getByText("This room is locked."));

  await page.route("**/join", () => undefined);
  await guest.joinButton.click();
  await visitState("join-pending", guest.getButton("Joining…"));
};

export const visitEndStates: Walkthrough = async (openParty, visitState) => {
  const party = await openParty({ theme: "lagoon" });
  const guest = await party.joinInBrowser();
  const otherGuest = await party.joinInBrowser("Maya");
  const { page } = guest;

  await guest.openTab("crew");
  await guest.getButton("Leave").click();
  await visitState("leave-sheet", page.getByRole("alertdialog"));
  await page.getByRole("alertdialog").getByText("Leave", { exact: true }).click();
  await visitState("left", page.getByText("You left the party"));

  await guest.getButton("Rejoin").click();
  await guest.joinButton.click();
  await guest.nowPlaying.waitFor();
  await party.host.kickGuest("Sam");
  await visitState("removed", page.getByText("You were removed"));

  await party.host.endRoom();
  await visitState("ended", otherGuest.page.getByText("The party has ended"));

  await page.route("**/assets/PosterPage*", (route) => route.abort());
  await page.goto(`/r/${party.host.code}/poster`);
  await visitState("error", guest.getButton("Retry"));
};
