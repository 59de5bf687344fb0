import { spawn, type ChildProcessWithoutNullStreams } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

import { devServerBinary, serverDirectory } from "./paths";

export interface Mail {
  to: string;
  subject: string;
  body: string;
}

/** The dev server on a free loopback port, with a database and a Redis of its own. */
export class DevServer {
  private constructor(
    readonly url: string,
    private readonly serverProcess: ChildProcessWithoutNullStreams,
    private readonly logLines: string[],
  ) {}

  static async start(storage: "temporary" | "memory" = "temporary"): Promise<DevServer> {
    const serverProcess = spawn(devServerBinary, [`-storage=${storage}`], {
      cwd: serverDirectory,
      env: { ...process.env, HTTP_ADDRESS: "127.0.0.1:0" },
    });
    const logLines: string[] = [];
    createInterface(serverProcess.stderr).on("line", (line) => logLines.push(line));
    const url = await new Promise<string>((resolve, reject) => {
      createInterface(serverProcess.stdout).on("line", (line) => {
        logLines.push(line);
        if (line.startsWith("listening on ")) resolve(line.slice("listening on ".length));
      });
      serverProcess.on("error", reject);
      serverProcess.on("close", () =>
        reject(new Error(`start dev server: ${logLines.join("\n")}`)),
      );
    });
    return new DevServer(url, serverProcess, logLines);
  }

  /** Moves the server's clock forward and runs the expiry and host presence checks. */
  async advanceClock(advanceMs: number): Promise<void> {
    const response = await fetch(`${this.url}/dev/clock`, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ advanceMs }),
    });
    if (!response.ok) throw new Error(`advance clock: status=${response.status}`);
  }

  async readMailbox(): Promise<Mail[]> {
    const response = await fetch(`${this.url}/dev/mailbox`);
    return (await response.json()) as Mail[];
  }

  getLog(): string {
    return this.logLines.join("\n");
  }

  async stop(): Promise<void> {
    if (this.serverProcess.kill()) await once(this.serverProcess, "exit");
  }
}
