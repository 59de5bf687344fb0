import { expect, type Locator, type Page } from "@playwright/test";

type TabName = "queue" | "crew" | "played";

const tabTitles = { queue: /^(Up next|Battle)$/, crew: "Crew", played: "Played" };

/**
 * The guest page. A list's locators match while its tab is open, and only the rows in or near the
 * viewport (about 18). Actions open the tab that they need and scroll to their row.
 */
export class GuestPage {
  readonly codeField: Locator;
  readonly nameField: Locator;
  readonly joinButton: Locator;
  readonly nowPlaying: Locator;
  readonly nowPlayingTitle: Locator;
  readonly queue: Locator;
  /** In Battle mode, the waiting list. */
  readonly queueTitles: Locator;
  readonly battle: Locator;
  readonly battleTitles: Locator;
  readonly crewNames: Locator;
  readonly playedTitles: Locator;
  /** The vote buttons of the queue, the battle and the search results. */
  readonly voteButtons: Locator;
  readonly openSearchButton: Locator;
  readonly searchField: Locator;
  readonly resultTitles: Locator;

  constructor(readonly page: Page) {
    this.codeField = page.getByLabel("Room code");
    this.nameField = page.getByLabel("Your name");
    this.joinButton = page.getByRole("button", { name: "Join the party" });
    this.nowPlaying = page.getByRole("region", { name: "Now playing" });
    this.nowPlayingTitle = this.nowPlaying.getByTestId("title");
    this.queue = this.getList("Queue");
    this.queueTitles = this.queue.getByTestId("title");
    this.battle = page.getByRole("region", { name: "Battle", exact: true });
    this.battleTitles = this.battle.getByTestId("title");
    this.crewNames = this.getList("Crew").getByTestId("name");
    this.playedTitles = this.getList("Played").getByTestId("title");
    this.voteButtons = page.getByRole("button", { name: /^(Vote for|Your pick)/ });
    this.openSearchButton = page.getByRole("button", {
      name: /^Request a song|^Requests are paused/,
    });
    this.searchField = page.getByRole("searchbox");
    this.resultTitles = this.getList("Results").getByTestId("title");
  }

  /** Opens the room's address and submits the form, without waiting for the outcome. */
  async submitJoinForm(code: string, name: string): Promise<void> {
    await this.page.goto(`/r/${code}`);
    await this.nameField.fill(name);
    await this.joinButton.click();
  }

  async joinRoom(code: string, name: string): Promise<this> {
    await this.submitJoinForm(code, name);
    await expect(this.nowPlaying).toBeVisible();
    return this;
  }

  async openTab(tabName: TabName): Promise<void> {
    await this.closeSearch();
    await this.page.getByRole("tab", { name: tabTitles[tabName] }).click();
  }

  async searchSongs(term: string): Promise<void> {
    await expect(this.searchField.or(this.openSearchButton)).toBeVisible();
    if (!(await this.searchField.isVisible())) await this.openSearchButton.click();
    await this.searchField.fill(term);
  }

  async closeSearch(): Promise<void> {
    if (!(await this.searchField.isVisible())) return;
    await this.page.getByRole("button", { name: "Done", exact: true }).click();
    await expect(this.searchField).toBeHidden();
  }

  /** Requests the first search result with this title, waits for the server and closes the search. */
  async requestSong(title: string): Promise<void> {
    await this.searchSongs(title);
    await this.getButton(`Request ${title}`).first().click();
    await expect(this.getButton(`Requested ${title}`)).toBeVisible();
    await this.closeSearch();
  }

  /** Toggles the vote on a track of the queue. */
  async voteForSong(title: string): Promise<void> {
    await this.scrollToQueueRow(title);
    await this.getVoteButton(title).click();
  }

  async voteInBattle(title: string): Promise<void> {
    await this.openTab("queue");
    await this.getBattleCard(title).getByRole("button").click();
  }

  async withdrawSong(title: string): Promise<void> {
    await this.scrollToQueueRow(title);
    await this.getButton(`Withdraw ${title}`).click();
    await this.confirmSheet("Withdraw");
  }

  async requestAgain(title: string): Promise<void> {
    await this.openTab("queue");
    await this.getButton(`Request again: ${title}`).click();
  }

  async leaveRoom(): Promise<void> {
    await this.openTab("crew");
    await this.getButton("Leave").click();
    await this.confirmSheet("Leave");
  }

  async dismissToast(): Promise<void> {
    // The toast can already have timed out.
    await this.page.getByTestId("toast").evaluateAll((toasts: HTMLElement[]) => toasts[0]?.click());
  }

  getQueueRow(title: string): Locator {
    return this.getRow("Queue", title);
  }

  /** Its text is the vote count, and `aria-pressed` tells whether this guest voted. */
  getVoteButton(title: string): Locator {
    return this.page.getByRole("button", { name: `Vote for ${title},` });
  }

  getBattleCard(title: string): Locator {
    return this.battle.getByRole("article", { name: title, exact: true });
  }

  /** Its text includes the reason why the song cannot be requested, if there is one. */
  getResultRow(title: string): Locator {
    return this.getRow("Results", title);
  }

  /** Its text includes the streak badge, if there is one. */
  getCrewRow(name: string): Locator {
    return this.getRow("Crew", name);
  }

  getButton(name: string): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  private getList(name: string): Locator {
    return this.page.getByRole("list", { name, exact: true });
  }

  private getRow(listName: string, text: string): Locator {
    return this.getList(listName)
      .getByRole("listitem")
      .filter({ has: this.page.getByText(text, { exact: true }) });
  }

  private async confirmSheet(label: string): Promise<void> {
    await this.page.getByRole("alertdialog").getByRole("button", { name: label }).click();
  }

  private async scrollToQueueRow(title: string): Promise<void> {
    await this.openTab("queue");
    await expect
      .poll(
        async () => {
          if (await this.getQueueRow(title).isVisible()) return true;
          await this.page.evaluate(() => {
            const isAtEnd = scrollY + innerHeight >= document.body.scrollHeight - 1;
            scrollTo(0, isAtEnd ? 0 : scrollY + innerHeight);
          });
          return false;
        },
        { message: `find queue row: title=${title}`, intervals: [100] },
      )
      .toBe(true);
  }
}
