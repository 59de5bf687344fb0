import type { Page, WebSocketRoute } from "@playwright/test";

/** Cuts and restores one page's WebSockets, which `setOffline` leaves open. */
export class NetworkSwitch {
  private isOnline = true;
  private routes: WebSocketRoute[] = [];

  private constructor(private readonly page: Page) {}

  /** Takes effect from the page's next navigation or reload. */
  static async attachToPage(page: Page): Promise<NetworkSwitch> {
    const networkSwitch = new NetworkSwitch(page);
    await page.routeWebSocket(/\/ws\?/, async (route) => {
      if (networkSwitch.isOnline) networkSwitch.routes.push(route, route.connectToServer());
      else await route.close();
    });
    return networkSwitch;
  }

  async disconnect(): Promise<void> {
    this.isOnline = false;
    await this.page.context().setOffline(true);
    await Promise.all(this.routes.splice(0).map((route) => route.close()));
  }

  async reconnect(): Promise<void> {
    this.isOnline = true;
    await this.page.context().setOffline(false);
  }
}
