import { type ChildProcess, execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { type AddressInfo, createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout } from "node:timers/promises";
import { promisify } from "node:util";

import { corruptSongFile, generateLibrary } from "./generateLibrary";

const pollIntervalMs = 100;

export const supysonicAccount = { username: "library-owner", password: "pässword & 秘密" };

/** Supysonic on a free loopback port, with a generated library in a temporary directory. */
export class SupysonicServer {
  private constructor(
    readonly url: string,
    private readonly serverProcess: ChildProcess,
    private readonly directory: string,
  ) {}

  static async start(): Promise<SupysonicServer> {
    const directory = await mkdtemp(path.join(tmpdir(), "supysonic-"));
    await createDatabase(directory);
    const port = await findFreePort();
    const options = ["--server", "waitress", "--host", "127.0.0.1", "--port", String(port)];
    const serverProcess = spawn("supysonic-server", options, { cwd: directory, stdio: "ignore" });
    const url = `http://127.0.0.1:${port}`;
    // Supysonic prints nothing when it is ready.
    while (!(await fetch(`${url}/rest/ping.view`).catch(() => null))) {
      const { exitCode } = serverProcess;
      if (exitCode !== null) throw new Error(`start supysonic: port=${port}: exitCode=${exitCode}`);
      await setTimeout(pollIntervalMs);
    }
    return new SupysonicServer(url, serverProcess, directory);
  }

  async stop(): Promise<void> {
    if (this.serverProcess.kill()) await once(this.serverProcess, "exit");
    await rm(this.directory, { recursive: true });
  }
}

async function findFreePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

async function createDatabase(directory: string): Promise<void> {
  const musicDirectory = path.join(directory, "music");
  const runCommand = (...options: string[]): Promise<unknown> =>
    promisify(execFile)("supysonic-cli", options, { cwd: directory });
  const configuration = `
[base]
database_uri = sqlite:///${directory}/supysonic.db
[webapp]
cache_dir = ${directory}/cache
[daemon]
socket = ${directory}/daemon.sock
[transcoding]
transcoder = ffmpeg -v error -i %srcpath -f %outfmt -
`;
  await writeFile(path.join(directory, "supysonic.conf"), configuration);
  await generateLibrary(musicDirectory);
  await runCommand("user", "add", supysonicAccount.username, "-p", supysonicAccount.password);
  await runCommand("folder", "add", "music", musicDirectory);
  await runCommand("folder", "scan", "--foreground");
  await writeFile(path.join(musicDirectory, corruptSongFile), "not audio");
}
