import { randomBytes } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { build } from "vite";
import { expect, it, onTestFinished } from "vitest";

import { enforceBundleBudget } from "./enforceBundleBudget";

const maxBytes = 5000;
const incompressibleText = randomBytes(2 * maxBytes).toString("hex");

function buildProject(mainSource: string) {
  const root = mkdtempSync(path.join(tmpdir(), "bundle-budget-"));
  onTestFinished(() => rmSync(root, { recursive: true }));
  writeFileSync(path.join(root, "index.html"), '<script type="module" src="/main.js"></script>');
  writeFileSync(path.join(root, "main.js"), mainSource);
  writeFileSync(path.join(root, "large.js"), `console.log("${incompressibleText}");`);
  writeFileSync(path.join(root, "large.css"), `a::after { content: "${incompressibleText}" }`);
  return build({
    root,
    configFile: false,
    logLevel: "silent",
    plugins: [enforceBundleBudget(maxBytes)],
  });
}

it.each(["large.js", "large.css"])("fails when the entry imports %s", async (fileName) => {
  await expect(buildProject(`import "./${fileName}";`)).rejects.toThrow("maxBytes=5000");
});

it("does not count a lazy chunk", async () => {
  await expect(buildProject('import("./large.js");')).resolves.toHaveProperty("output");
});
