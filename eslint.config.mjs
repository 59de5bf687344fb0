import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescriptEslint from "typescript-eslint";

const testFiles = ["**/*.test.{ts,tsx}", "**/*.spec.ts", "**/test/**"];

export default defineConfig(
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    "**/*.gen.ts",
    "build/",
    "e2e/.build/",
    "e2e/test-results*/",
    "server/",
  ]),
  expoConfig,
  {
    settings: {
      "import/resolver": { typescript: { project: "apps/host/tsconfig.json" } },
    },
    rules: {
      // TypeScript checks these, and the plugin parses every dependency to repeat the check.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "react/no-unescaped-entities": ["error", { forbid: [">", "}"] }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules)),
      "@typescript-eslint/no-require-imports": ["error", { allow: ["\\.(png|jpg|webp|ttf)$"] }],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: testFiles,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["apps/host/**/*.{ts,tsx}"],
    ignores: ["apps/host/dev/**", ...testFiles],
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [{ target: "apps/host", from: "apps/host/dev" }] },
      ],
      "no-restricted-globals": ["error", "__DEV__", "document", "window", "localStorage"],
    },
  },
  {
    // Playwright fixtures call `use` and may destructure no other fixture.
    files: ["e2e/**"],
    rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" },
  },
  {
    files: ["**/*.config.{js,cjs,mjs}"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
);
