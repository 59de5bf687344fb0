import { randomUUID } from "node:crypto";

import { expect, type Locator, type Page } from "@playwright/test";

export interface HostLogin {
  email: string;
  password: string;
}

type BillingControl = "setOfferOutcome" | "setPurchaseOutcome" | "setRestorablePass";

export interface RoomOptions {
  name?: string;
  mode?: "Voting" | "Battle" | "Jukebox";
  seedTitle?: string;
}

/** The host app's screens outside a room. */
export class HostApp {
  constructor(readonly page: Page) {}

  /** Screens lower in the stack stay in the document, hidden. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }

  /** From Welcome: registers, links the fake music service and ends on Home. */
  async setUpHost(): Promise<HostLogin> {
    const login = await this.register();
    await this.linkMusic();
    return login;
  }

  /** From Welcome. */
  async register(
    login: HostLogin = { email: `${randomUUID()}@example.com`, password: "party-time" },
  ): Promise<HostLogin> {
    await this.submitLogin("Create account", login);
    return login;
  }

  /** From Welcome. */
  async signIn(login: HostLogin): Promise<void> {
    await this.submitLogin("Sign in", login);
  }

  /** From Link Music, with the fake music service. */
  async linkMusic(): Promise<void> {
    await this.pressButton("Link music");
    await this.waitForHome();
  }

  /** Waits until the toast with `message` has finished sliding in. */
  async waitForToast(message: string): Promise<void> {
    await this.getText(message).hover({ trial: true });
  }

  async waitForHome(): Promise<void> {
    await expect(this.getButton("Start Room")).toBeVisible();
  }

  /** From Home. Ends on the room's Share tab, and returns the room's code. */
  async createRoom({
    name = "Rooftop Friday",
    mode,
    seedTitle,
  }: RoomOptions = {}): Promise<string> {
    await this.pressButton("Start Room");
    await this.fillField("Room name", name);
    if (mode) await this.page.getByRole("radio", { name: mode }).click();
    if (seedTitle) await this.chooseSeed(seedTitle);
    const [response] = await Promise.all([
      this.page.waitForResponse(
        (candidate) => candidate.url().endsWith("/rooms") && candidate.status() === 201,
      ),
      this.pressButton("Open the room"),
    ]);
    await expect(this.page).toHaveURL(/\/room\/share$/);
    return ((await response.json()) as { code: string }).code;
  }

  /** From Create Room. */
  async chooseSeed(title: string): Promise<void> {
    await this.pressButton(/Choose a first song/);
    await this.fillField("Search songs", title);
    await this.page.getByRole("button", { name: title }).first().click();
    await expect(this.page.getByLabel("Search songs")).toBeHidden();
  }

  /** From Home or Create Room, to which it returns. */
  async buyPass(): Promise<void> {
    await this.pressButton(/Upgrade/);
    await this.pressButton(/^Buy/);
    await expect(this.getText("Your Party Pass is active.")).toBeVisible();
    await expect(this.page).not.toHaveURL(/party-pass/);
  }

  /** Calls a control of the preview's fake store, apps/host/dev/billing/FakeBilling.ts. */
  async callBillingControl(control: BillingControl, value: string): Promise<void> {
    await this.page.evaluate(`auxPopuliDev.billing.${control}(${JSON.stringify(value)})`);
  }

  private async submitLogin(buttonName: string, { email, password }: HostLogin): Promise<void> {
    await this.pressButton(buttonName);
    await this.fillField("Email", email);
    await this.fillField("Password", password);
    await this.pressButton(buttonName);
    await expect(this.page).not.toHaveURL(/sign-in|create-account/);
  }
}
