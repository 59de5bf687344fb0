import path from "node:path";

export const rootDirectory = path.resolve(import.meta.dirname, "../..");
export const serverDirectory = path.join(rootDirectory, "server");
export const hostDirectory = path.join(rootDirectory, "apps/host");
export const screenshotDirectory = path.join(rootDirectory, "screenshots");

const buildDirectory = path.join(rootDirectory, "e2e/.build");
export const devServerBinary = path.join(buildDirectory, "dev-server");
export const hostPreviewDirectory = path.join(buildDirectory, "host");
