import { GuestPage } from "../pages/GuestPage";
import { HostApp } from "../pages/HostApp";
import { HostDashboard } from "../pages/HostDashboard";
import { expect, test as baseTest } from "../support/fixtures";
import { LibraryProxy } from "./LibraryProxy";
import { supysonicAccount, SupysonicServer } from "./SupysonicServer";
import { TrafficRecorder } from "./TrafficRecorder";

const test = baseTest.extend({
  library: async ({}, use) => {
    const supysonic = await SupysonicServer.start();
    const proxy = await LibraryProxy.start(supysonic.url);
    await use(proxy);
    proxy.stop();
    await supysonic.stop();
  },

  /** A room with a paused seed and one guest. Pausing lets a test arrange the queue first. */
  party: async ({ library, server, openHostPage, openBrowserPage }, use) => {
    const traffic = new TrafficRecorder(server.url);
    const hostPage = await openHostPage();
    traffic.recordPage(hostPage);
    await recordEndedAudio(hostPage);
    const app = new HostApp(hostPage);
    await app.register();
    await app.fillField("Server address", library.getAddress());
    await app.fillField("Username", supysonicAccount.username);
    await app.fillField("Password", supysonicAccount.password);
    await app.pressButton("Link music");
    await app.pressButton("Link anyway");
    await app.waitForHome();
    const code = await app.createRoom();
    const host = new HostDashboard(hostPage);
    await host.pause();
    await host.addSongs(["Orbit Me"], "seed");

    const guest = new GuestPage(await openBrowserPage());
    traffic.recordPage(guest.page);
    await guest.joinRoom(code, "Maya");
    await use({ host, guest, traffic });
  },
});

test.use({ musicService: "subsonic" });

/** Collects the duration of every audio element that the browser plays to its end. */
function recordEndedAudio(page) {
  return page.evaluate(() => {
    globalThis.endedDurations = [];
    globalThis.Audio = class extends Audio {
      constructor(source) {
        super(source);
        this.addEventListener("pause", () => {
          if (this.ended) globalThis.endedDurations.push(Math.round(this.currentTime));
        });
      }
    };
  });
}

const getEndedDurations = (host) => host.page.evaluate("endedDurations");

async function expectLoadedCover(region) {
  const cover = region.locator("img").first();
  await expect(cover).toHaveAttribute("src", /^\/artwork\//);
  await expect.poll(() => cover.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
}

test("the seed ends by itself and the voted song starts", async ({ party: { host, guest } }) => {
  await guest.requestSong("Slow Wave Summer");
  await guest.requestSong("Kitchen Disco");
  await guest.voteForSong("Kitchen Disco");
  await expect(guest.queueTitles.last()).toHaveText("Slow Wave Summer");

  await host.play();

  await expect(guest.nowPlayingTitle).toHaveText("Orbit Me");
  await expect(guest.nowPlayingTitle).toHaveText("Kitchen Disco");
  await expect(guest.nowPlayingTitle).toHaveText("Slow Wave Summer");
  expect(await getEndedDurations(host)).toEqual([8, 8]);
});

test("a corrupt file is skipped and the next song plays", async ({ party: { host, guest } }) => {
  await guest.requestSong("Satellite Crush");
  await guest.requestSong("Déjà Vu Avenue");

  await host.play();

  await expect(guest.nowPlayingTitle).toHaveText("Déjà Vu Avenue");
  await expect.poll(() => getEndedDurations(host)).toEqual([8, 8]);
});

test("downloaded songs play on without the library", async ({ party, library }) => {
  const { host, guest } = party;
  const download = host.page.waitForResponse(
    (response) => response.headers()["content-type"]?.includes("flac") ?? false,
  );
  await guest.requestSong("Slow Wave Summer");
  await (await download).finished();
  library.setNetworkAvailable(false);

  await host.play();

  await expect(guest.nowPlayingTitle).toHaveText("Slow Wave Summer");
  await expect.poll(() => getEndedDurations(host)).toEqual([8, 8]);
});

test("covers reach the guest and library credentials do not", async ({
  party,
  library,
  server,
}) => {
  const { host, guest, traffic } = party;
  await guest.requestSong("Déjà Vu Avenue");
  await expectLoadedCover(guest.getQueueRow("Déjà Vu Avenue"));
  await host.play();
  await expectLoadedCover(guest.nowPlaying);
  await host.addFavorite();
  await expect(host.getButton("In your favorites")).toBeVisible();

  const { username, password } = supysonicAccount;
  const encodedPassword = Buffer.from(password).toString("hex");
  const libraryHost = library.getAddress().split("/")[0];
  const secrets = [username, password, encodeURIComponent(password), encodedPassword, libraryHost];
  const recordedText = (await traffic.getText()) + server.getLog();
  expect(library.requestUrls.join()).toContain(encodedPassword);
  expect(recordedText).toContain('"searchResult"');
  expect(secrets.filter((secret) => recordedText.includes(secret))).toEqual([]);
});
