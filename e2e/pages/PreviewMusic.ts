import type { Page } from "@playwright/test";

import { getSong } from "../support/catalog";

type MusicControl =
  | "failNextFavorite"
  | "failNextSearch"
  | "finishSong"
  | "getAudibleCatalogId"
  | "getFavorites"
  | "getPlayHistory"
  | "markNeverStarting"
  | "markUnplayable"
  | "seekTo"
  | "setNetworkAvailable";

/** The fake music service inside the host app's browser preview. */
export class PreviewMusic {
  constructor(private readonly page: Page) {}

  callControl<Result = void>(
    method: MusicControl,
    argument?: string | number | boolean,
  ): Promise<Result> {
    return this.page.evaluate<Result>(
      `auxPopuliDev.music.${method}(${JSON.stringify(argument) ?? ""})`,
    );
  }

  /** Returns null during silence. */
  async getAudibleTitle(): Promise<string | null> {
    const catalogId = await this.callControl<string | null>("getAudibleCatalogId");
    return catalogId && getSong(catalogId).title;
  }

  /** Returns the title of every song that became audible, in order. */
  async getHeardTitles(): Promise<string[]> {
    const catalogIds = await this.callControl<string[]>("getPlayHistory");
    return catalogIds.map((catalogId) => getSong(catalogId).title);
  }
}
