import { expect, test } from "../support/HostedRoom";

const seedTitle = "Midnight Postcard";

test("1. Create a room", async ({ hostRoom }) => {
  const { dashboard } = await hostRoom();

  await expect(dashboard.roomCode).toHaveText(/^[A-HJ-NP-Z2-9]{6}$/);
  await expect(dashboard.qrCode).toBeVisible();
  await dashboard.openTab("Crew");
  await expect(dashboard.crewCount).toHaveText("0 / 8");
});

test("2. Free cap", async ({ hostRoom }) => {
  const room = await hostRoom();
  for (let index = 1; index <= 8; index += 1) await room.joinGuest(`Guest ${index}`);
  const ninthGuest = await room.openGuestPage();

  await ninthGuest.submitJoinForm(room.code, "Guest 9");

  await expect(ninthGuest.page.getByText("Room is full.")).toBeVisible();
});

test("3. Pass cap", async ({ hostRoom }) => {
  const { dashboard } = await hostRoom({ hasPass: true });

  await dashboard.openTab("Crew");

  await expect(dashboard.crewCount).toHaveText("0 / 150");
});

test("4. Seed song", async ({ hostRoom }) => {
  const room = await hostRoom({ seedTitle });
  const maya = await room.joinGuest("Maya", "Limelight", "Orbit Me");
  await maya.voteForSong("Orbit Me");
  await room.waitForHostQueue(["Orbit Me", "Limelight"]);

  await room.finishSong();

  expect(await room.music.getHeardTitles()).toEqual([seedTitle, "Orbit Me"]);
  await expect(maya.nowPlayingTitle).toHaveText("Orbit Me");
});

test("5. Voting tie", async ({ hostRoom }) => {
  const room = await hostRoom({ seedTitle });
  const guests = [
    await room.joinGuest("Maya", "Orbit Me"),
    await room.joinGuest("Theo", "Limelight"),
  ];
  for (const guest of guests) await guest.voteForSong("Limelight");
  await room.waitForHostQueue(["Limelight", "Orbit Me"]);
  for (const guest of guests) await guest.voteForSong("Orbit Me");
  await expect(guests[0].voteButtons).toHaveText(["2", "2"]);
  await room.waitForHostQueue(["Orbit Me", "Limelight"]);

  await room.finishSong();

  expect(await room.music.getAudibleTitle()).toBe("Orbit Me");
  await expect(guests[0].nowPlayingTitle).toHaveText("Orbit Me");
});

test("6. Jukebox order", async ({ hostRoom }) => {
  const room = await hostRoom({ mode: "Jukebox", seedTitle });
  const maya = await room.joinGuest("Maya", "Orbit Me");
  await room.joinGuest("Theo", "Limelight");
  await expect(maya.queueTitles).toHaveText(["Orbit Me", "Limelight"]);
  await expect(maya.voteButtons).toHaveCount(0);

  await room.finishSong();
  await room.finishSong();

  expect(await room.music.getHeardTitles()).toEqual([seedTitle, "Orbit Me", "Limelight"]);
});

test("7. Battle streak limit", async ({ hostRoom }) => {
  const room = await hostRoom({ mode: "Battle", seedTitle });
  const winningTitles = ["Orbit Me", "Satellite Crush", "Gravity Is Optional"];
  const gia = await room.joinGuest("Gia", ...winningTitles);
  await room.joinGuest("Theo", "Limelight", "Spin Cycle", "Static Cling");
  const voteUntilHostSeesIt = async (title) => {
    await gia.voteInBattle(title);
    await room.dashboard.openTab("Queue");
    await expect(room.app.page.getByLabel(`${title}: 1 vote.`)).toBeVisible();
  };

  for (const title of winningTitles) {
    await voteUntilHostSeesIt(title);
    await room.finishSong();
  }
  await room.dashboard.openTab("Crew");
  await expect(room.dashboard.getGuestRow("Gia")).toContainText("🔥×3");

  await gia.requestSong("Kitchen Disco");
  await room.joinGuest("Priya", "Slow Wave Summer");
  await room.joinGuest("Sam", "Trombone Weather");
  await expect(gia.battleTitles).toHaveText(["Slow Wave Summer", "Trombone Weather"]);

  await room.finishSong();
  await expect(room.dashboard.getGuestRow("Gia")).not.toContainText("🔥");
});

test("8. Host-only skip", async ({ hostRoom }) => {
  const room = await hostRoom({ seedTitle });
  const maya = await room.openGuestPage();
  const events = [];
  let guestConnection;
  await maya.page.routeWebSocket(/\/ws\?/, (route) => {
    guestConnection = route.connectToServer();
    guestConnection.onMessage((message) => {
      events.push(JSON.parse(message));
      route.send(message);
    });
  });
  await maya.joinRoom(room.code, "Maya");
  await maya.requestSong("Orbit Me");
  const endedTrackId = events[0].payload.room.nowPlayingId;

  guestConnection.send(
    JSON.stringify({
      type: "skip",
      commandId: "skip",
      payload: { endedTrackId, reason: "skipped" },
    }),
  );

  await expect
    .poll(() => events.find(({ payload }) => payload.commandId === "skip")?.payload.error.code)
    .toBe("forbidden");
  await expect(maya.nowPlayingTitle).toHaveText(seedTitle);
  expect(await room.music.getAudibleTitle()).toBe(seedTitle);
});

test("9. Kick", async ({ hostRoom }) => {
  const room = await hostRoom({ seedTitle });
  const kai = await room.joinGuest("Kai", "Orbit Me", "Limelight");
  const maya = await room.joinGuest("Maya", "Kitchen Disco");

  await room.dashboard.kickGuest("Kai");

  await expect(kai.page.getByText("You were removed")).toBeVisible();
  await expect(maya.queueTitles).toHaveText(["Kitchen Disco"]);
  await room.waitForHostQueue(["Kitchen Disco"]);
});

test("10. Expiry", async ({ hostRoom, server }) => {
  const room = await hostRoom({ seedTitle });

  await server.advanceClock(24 * 3_600_000);

  await expect(room.app.getText("No room running.")).toBeVisible();
  const lateGuest = await room.openGuestPage();
  await lateGuest.page.goto(`/r/${room.code}`);
  await expect(lateGuest.page.getByText("Room not found.")).toBeVisible();
});

test("11. Favorite", async ({ hostRoom }) => {
  const { dashboard, music } = await hostRoom({ seedTitle });

  await test.step("an error reverts the star and shows a toast", async () => {
    await music.callControl("failNextFavorite");
    await dashboard.addFavorite();
    await expect(dashboard.getAlert("Couldn't save that favorite.")).toBeVisible();
    await expect(dashboard.getButton("Add to favorites")).toBeVisible();
  });

  await test.step("success fills the star and saves the favorite", async () => {
    await dashboard.addFavorite();
    await expect(dashboard.getButton("In your favorites")).toBeVisible();
    await expect.poll(() => music.callControl("getFavorites")).toEqual(["midnight-postcard"]);
  });
});
