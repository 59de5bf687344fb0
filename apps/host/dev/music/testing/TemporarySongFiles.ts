import { EventEmitter, once } from "node:events";
import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import { randomUUID } from "node:crypto";
import { tmpdir } from "node:os";
import path from "node:path";

import type { SongFileStore } from "../../../src/services/music/player/SongCache";

/** A `SongFileStore` for Node, in a temporary directory that `deleteAllFiles` removes. */
export class TemporarySongFiles implements SongFileStore {
  private readonly directory = path.join(tmpdir(), `songs-${randomUUID()}`);
  private readonly events = new EventEmitter();

  async downloadFile(url: string, fileName: string, signal: AbortSignal): Promise<string> {
    const content = await (await fetch(url, { signal })).arrayBuffer();
    const filePath = path.join(this.directory, fileName);
    mkdirSync(this.directory, { recursive: true });
    writeFileSync(filePath, Buffer.from(content));
    // The event follows the promise callbacks in which the cache records the file.
    setImmediate(() => this.events.emit("download"));
    return filePath;
  }

  deleteFile(filePath: string): void {
    rmSync(filePath, { force: true });
  }

  deleteAllFiles(): void {
    rmSync(this.directory, { recursive: true, force: true });
  }

  async waitForDownload(): Promise<void> {
    await once(this.events, "download");
  }
}
