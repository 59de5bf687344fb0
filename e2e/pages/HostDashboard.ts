import { expect, type Locator, type Page } from "@playwright/test";

export type TabName = "Now Playing" | "Queue" | "Crew" | "Share" | "Settings";
export type ModeName = "Voting" | "Battle" | "Jukebox";
export type SwitchName =
  "Keep the music going" | "Block explicit songs" | "Pause requests" | "Lock the room";

/** The host app's screens inside a room. Each action starts on any tab, and opens its own. */
export class HostDashboard {
  readonly nowPlayingTitle: Locator;
  readonly roomCode: Locator;
  readonly qrCode: Locator;
  /** Reads "6 / 8". */
  readonly crewCount: Locator;
  readonly queueRows: Locator;
  readonly battleCards: Locator;
  readonly guestRows: Locator;
  readonly playedRows: Locator;
  readonly sheet: Locator;

  constructor(readonly page: Page) {
    this.nowPlayingTitle = page.getByTestId("now-playing-title");
    this.roomCode = page.getByTestId("room-code");
    this.qrCode = page.getByRole("img", { name: "QR code to join this room" });
    this.crewCount = page.getByTestId("crew-count");
    this.queueRows = page.getByTestId("queue-row");
    this.battleCards = page.getByTestId("battle-card");
    this.guestRows = page.getByTestId("guest-row");
    this.playedRows = page.getByTestId("played-row");
    this.sheet = page.getByRole("dialog");
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** A toast or a banner. */
  getAlert(text: string | RegExp): Locator {
    return this.page.getByRole("alert").filter({ hasText: text });
  }

  getGuestRow(name: string): Locator {
    return this.guestRows.filter({ has: this.page.getByText(name, { exact: true }) });
  }

  getQueueRow(title: string): Locator {
    return this.queueRows.filter({ has: this.page.getByText(title, { exact: true }) });
  }

  getSwitch(name: SwitchName): Locator {
    return this.page.getByRole("switch", { name });
  }

  async openTab(name: TabName): Promise<void> {
    await this.page.getByRole("tab", { name }).click();
  }

  async pressSheetButton(name: string): Promise<void> {
    await this.sheet.getByRole("button", { name, exact: true }).click();
    await expect(this.sheet).toBeHidden();
  }

  async goBack(): Promise<void> {
    await this.getButton("Back").click();
  }

  async play(): Promise<void> {
    await this.pressPlayerButton("Play");
  }

  /** In an idle room, requests then collect until `play`. */
  async pause(): Promise<void> {
    await this.pressPlayerButton("Pause");
  }

  async skip(): Promise<void> {
    await this.pressPlayerButton("Skip");
  }

  /** The star is then the button "In your favorites". */
  async addFavorite(): Promise<void> {
    await this.pressPlayerButton("Add to favorites");
  }

  async claimPlayback(): Promise<void> {
    await this.pressPlayerButton("Play here");
  }

  async waitForNowPlaying(title: string): Promise<void> {
    await this.openTab("Now Playing");
    await expect(this.nowPlayingTitle).toHaveText(title);
  }

  /** Ends on the Search screen. */
  async searchSongs(term: string): Promise<void> {
    await this.pressPlayerButton("Search songs");
    await this.page.getByRole("textbox", { name: "Search songs" }).fill(term);
  }

  /** Adds the first result for each title, as a host pick or a seed, and returns to Now Playing. */
  async addSongs(titles: string[], kind: "pick" | "seed" = "pick"): Promise<void> {
    await this.searchSongs("");
    for (const title of titles) {
      await this.page.getByRole("textbox", { name: "Search songs" }).fill(title);
      const result = this.page
        .getByRole("button")
        .filter({ has: this.page.getByText(title, { exact: true }) })
        .first();
      await result.click();
      const name = kind === "pick" ? "Add to the queue" : /Play next|Add as the seed song/;
      await this.sheet.getByRole("button", { name }).click();
      await expect(result).toContainText(/Queued|Playing|In battle/);
    }
    await this.goBack();
  }

  /** Returns the titles of the rendered rows on the Queue tab. Use it with `expect.poll`. */
  getQueueTitles(): Promise<string[]> {
    // FlashList positions reused rows absolutely, so the document's order is not the list's.
    return this.queueRows.getByTestId("track-title").evaluateAll((elements) =>
      elements
        .map((element) => ({
          top: element.getBoundingClientRect().top,
          title: element.textContent,
        }))
        .sort((first, second) => first.top - second.top)
        .map(({ title }) => title ?? ""),
    );
  }

  /** Drags a row to the left, which reveals its Remove buttons. */
  async swipeQueueRow(title: string): Promise<void> {
    await this.openTab("Queue");
    const row = this.getQueueRow(title);
    await row.hover();
    const box = await row.boundingBox();
    if (!box) throw new Error(`swipe queue row: title="${title}" is not visible`);
    const y = box.y + box.height / 2;
    await this.page.mouse.move(box.x + 280, y);
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + 60, y, { steps: 12 });
    await this.page.mouse.up();
  }

  async removeTrack(title: string, { shouldBlock = false } = {}): Promise<void> {
    await this.swipeQueueRow(title);
    await this.getButton(shouldBlock ? "Remove and block" : "Remove").click();
  }

  async removeBattlingTrack(title: string, { shouldBlock = false } = {}): Promise<void> {
    await this.openTab("Queue");
    await this.battleCards.filter({ hasText: title }).click();
    await this.pressSheetButton(shouldBlock ? "Remove and block" : "Remove");
  }

  async kickGuest(name: string): Promise<void> {
    await this.openTab("Crew");
    await this.getButton(`Kick ${name}`).click();
    await this.pressSheetButton("Kick them out");
  }

  async changeMode(name: ModeName): Promise<void> {
    await this.openTab("Settings");
    await this.page.getByRole("radio", { name }).click();
  }

  async changeTheme(name: string): Promise<void> {
    await this.openTab("Settings");
    await this.page.getByRole("radio", { name }).click();
  }

  async setSwitch(name: SwitchName, isOn: boolean): Promise<void> {
    await this.openTab("Settings");
    if ((await this.getSwitch(name).isChecked()) !== isOn) await this.getSwitch(name).click();
    await expect(this.getSwitch(name)).toBeChecked({ checked: isOn });
  }

  /** `option` is "Off", "4 min", "5 min", "7 min", "10 min" or "15 min". */
  async setLongestSong(option: string): Promise<void> {
    await this.chooseOption("Longest song", option);
  }

  /** `option` is "Off", "30 min", "1 h", "2 h", "4 h" or "24 h". */
  async setRepeatCooldown(option: string): Promise<void> {
    await this.chooseOption("Repeat cooldown", option);
  }

  /** Needs "Keep the music going" to be on. `name` is a playlist's, or "Random songs". */
  async chooseFallbackSource(name: string): Promise<void> {
    await this.chooseOption("Play from", name);
  }

  /** Ends on the Blocked songs screen. */
  async openBlockedSongs(): Promise<void> {
    await this.pressSettingsButton(/^Blocked songs/);
  }

  async unblockSong(title: string): Promise<void> {
    await this.openBlockedSongs();
    await this.getButton(`Unblock ${title}`).click();
    await expect(this.getButton(`Unblock ${title}`)).toBeHidden();
    await this.goBack();
  }

  /** Ends on the Played screen, with the buttons "Share text", "Share CSV" and "Save as a playlist". */
  async openSetList(): Promise<void> {
    await this.pressSettingsButton(/^Played/);
  }

  async endRoom(): Promise<void> {
    await this.pressSettingsButton("End Room");
    await this.pressSheetButton("End Room");
  }

  async pressSettingsButton(name: string | RegExp): Promise<void> {
    await this.openTab("Settings");
    await this.getButton(name).click();
  }

  private async pressPlayerButton(name: string): Promise<void> {
    await this.openTab("Now Playing");
    await this.getButton(name).click();
  }

  private async chooseOption(settingTitle: string, option: string): Promise<void> {
    await this.pressSettingsButton(new RegExp(`^${settingTitle}`));
    await this.sheet.getByText(option, { exact: true }).click();
    await expect(this.sheet).toBeHidden();
  }
}
