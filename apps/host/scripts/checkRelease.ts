import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const bundleDirectory = path.join(__dirname, "../dist/_expo/static/js");
const forbiddenSourcePattern = /\/apps\/host\/dev\/|\/react-native-web\/|\.test\.tsx?$/;

function readBundleSources(platform: string): string[] {
  const directory = path.join(bundleDirectory, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .map((fileName) => readFileSync(path.join(directory, fileName), "utf8"))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

for (const platform of ["ios", "android"]) {
  const sources = readBundleSources(platform);
  if (!sources.some((source) => source.endsWith("/apps/host/index.tsx"))) {
    throw new Error(`check release: platform=${platform}: the source map lacks the release entry`);
  }
  const forbiddenSources = sources.filter((source) => forbiddenSourcePattern.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`check release: platform=${platform}: contains ${forbiddenSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
