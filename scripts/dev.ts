// Starts the server, the guest page's build watcher and Expo, and stops them together.
import { spawn, spawnSync, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";

const rootDirectory = path.resolve(__dirname, "..");
const serverDirectory = path.join(rootDirectory, "server");
const serverBinary = path.join(rootDirectory, "build", "dev-server");
const children: ChildProcess[] = [];

function compileServer(): void {
  console.log("Compiling the server. The first build takes about a minute.");
  const result = spawnSync("go", ["build", "-o", serverBinary, "./dev"], {
    cwd: serverDirectory,
    stdio: "inherit",
  });
  if (result.error) console.error("Go was not found: install Go 1.26 or later and add it to PATH.");
  if (result.status !== 0) process.exit(1);
}

function stopChildren(): void {
  for (const child of children) child.kill();
}

/** Stops every other child when this one exits. */
function superviseChild<Child extends ChildProcess>(child: Child): Child {
  children.push(child);
  child.on("exit", (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
  return child;
}

/** Resolves when the server listens, so that a missing prerequisite is the last line printed. */
async function startServer(): Promise<void> {
  const server = superviseChild(
    spawn(serverBinary, { cwd: serverDirectory, stdio: ["ignore", "pipe", "inherit"] }),
  );
  const output = createInterface(server.stdout);
  output.on("line", (line) => {
    console.log(line);
    if (line.startsWith("listening on")) output.emit("listening");
  });
  await once(output, "listening");
}

function startClients(): void {
  const getBinary = (name: string): string =>
    path.join(rootDirectory, "node_modules", ".bin", name);
  superviseChild(
    spawn(getBinary("vite"), ["build", "--watch", "--configLoader=native", "--logLevel=warn"], {
      // vite.config.ts imports the TypeScript source of the theme, which Node cannot load itself.
      env: { ...process.env, NODE_OPTIONS: "--import=tsx" },
      cwd: path.join(rootDirectory, "apps", "guest"),
      stdio: ["ignore", "inherit", "inherit"],
    }),
  );
  // Expo owns the terminal, for its QR code and keyboard shortcuts. It needs no Expo account.
  superviseChild(
    spawn(getBinary("expo"), ["start", "dev", "--port", "8081", "--offline"], {
      cwd: path.join(rootDirectory, "apps", "host"),
      stdio: "inherit",
    }),
  );
}

process.on("SIGINT", stopChildren);
process.on("SIGTERM", stopChildren);
compileServer();
void startServer().then(startClients);
