import { expect, test } from "../support/HostedRoom";

let room;
let maya;

test.beforeEach(async ({ hostRoom }) => {
  room = await hostRoom({ seedTitle: "Midnight Postcard" });
  maya = await room.joinGuest("Maya");
  await room.dashboard.setSwitch("Lock the room", true);
});

test("a locked room refuses a new browser", async () => {
  const theo = await room.openGuestPage();
  await theo.submitJoinForm(room.code, "Theo");
  await expect(theo.page.getByText("This room is locked.")).toBeVisible();
});

test("a locked room lets an existing guest reconnect", async () => {
  await maya.page.reload();
  await expect(maya.nowPlayingTitle).toHaveText("Midnight Postcard");
});

test("the host's next room keeps the other settings and is unlocked", async () => {
  await room.dashboard.setSwitch("Block explicit songs", true);
  await room.dashboard.endRoom();

  await room.app.createRoom();

  await room.dashboard.openTab("Settings");
  await expect(room.dashboard.getSwitch("Block explicit songs")).toBeChecked();
  await expect(room.dashboard.getSwitch("Lock the room")).not.toBeChecked();
});
