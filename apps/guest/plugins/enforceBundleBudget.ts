import { gzipSync } from "node:zlib";

import type { Plugin, Rolldown } from "vite";

/** Fails the build if the gzipped JS and CSS of the first load exceed `maxBytes`. */
export function enforceBundleBudget(maxBytes: number): Plugin {
  return {
    name: "enforce-bundle-budget",
    writeBundle(_options, bundle) {
      const actualBytes = measureFirstLoad(bundle);
      const summary = `first load: gzippedBytes=${actualBytes} maxBytes=${maxBytes}`;
      if (actualBytes > maxBytes) this.error(summary);
      this.info(summary);
    },
  };
}

function measureFirstLoad(bundle: Rolldown.OutputBundle): number {
  const files = new Set(
    Object.values(bundle).filter((file) => file.type === "chunk" && file.isEntry),
  );
  let byteCount = 0;
  // Iteration also visits the dependencies that are added to the set along the way.
  for (const file of files) {
    byteCount += gzipSync(file.type === "chunk" ? file.code : file.source).length;
    if (file.type === "asset") continue;
    for (const fileName of [...file.imports, ...(file.viteMetadata?.importedCss ?? [])]) {
      if (bundle[fileName]) files.add(bundle[fileName]);
    }
  }
  return byteCount;
}
