import react from "@vitejs/plugin-react";
import autoprefixer from "autoprefixer";
import tailwindcss from "tailwindcss";
import { defineConfig } from "vite";
import { compression } from "vite-plugin-compression2";

import { enforceBundleBudget } from "./plugins/enforceBundleBudget";
import { injectFavicon } from "./plugins/injectFavicon";
import tailwindConfig from "./tailwind.config";

// The scripts load this file through tsx, since it imports the TypeScript source of the theme.
export default defineConfig({
  plugins: [
    react(),
    injectFavicon(),
    enforceBundleBudget(110_000),
    compression({ algorithms: ["gzip"], skipIfLargerOrEqual: false }),
  ],
  css: { postcss: { plugins: [tailwindcss(tailwindConfig), autoprefixer()] } },
  build: {
    outDir: "../../server/internal/guestpage/dist",
    emptyOutDir: true,
    // The first versions with `gap` in flex layouts.
    target: ["safari14.1", "ios14.5", "chrome88", "firefox85"],
    // The Content-Security-Policy allows no data: font.
    assetsInlineLimit: 0,
  },
});
