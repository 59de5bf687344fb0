// Builds what the browser tests run. Usage: build.ts [server] [guest] [host]; the default is all.
import { execFileSync } from "node:child_process";
import { mkdirSync, renameSync, rmSync } from "node:fs";
import path from "node:path";

import {
  devServerBinary,
  hostDirectory,
  hostPreviewDirectory,
  rootDirectory,
  serverDirectory,
} from "./paths";

function runCommand(directory: string, command: string, ...commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    cwd: directory,
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1" },
  });
}

function exportHostPreview(): void {
  // Expo accepts only an output directory inside the project.
  runCommand(
    hostDirectory,
    "npx",
    "expo",
    "export",
    "--platform",
    "web",
    "--output-dir",
    "dist",
    "dev",
  );
  rmSync(hostPreviewDirectory, { recursive: true, force: true });
  mkdirSync(path.dirname(hostPreviewDirectory), { recursive: true });
  renameSync(path.join(hostDirectory, "dev/dist"), hostPreviewDirectory);
}

const builders: Record<string, () => void> = {
  server: () => runCommand(serverDirectory, "go", "build", "-o", devServerBinary, "./dev"),
  guest: () => runCommand(rootDirectory, "npm", "run", "build", "--workspace", "@aux-populi/guest"),
  host: exportHostPreview,
};

const targets = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(builders);
for (const target of targets) {
  const build = builders[target];
  if (!build) throw new Error(`build: unknown target=${target}`);
  build();
}
