import { defineConfig } from "vite-plus";

const generated = ["**/*.generated.*", "app/public/vendor/**", "app/assets/**", "bun.lock"];
const tests = ["**/*.test.ts", "**/*.test.tsx", "**/testing/**", "e2e/**"];

function neverImports(message: string, regex: string): ["error", object] {
  return ["error", { patterns: [{ regex, message }] }];
}

const siblings = (names: string): string => `^(@finds/|(\\.\\./)+)(${names})(/|$)`;
const apart = "src, app and extension import core and never each other.";
const platforms = "^(react|expo|@expo|@react-native|bun$|bun:|node:)";
const platformGlobals = ["Bun", "process", "Buffer", "window", "document", "navigator"];
const injectedGlobals = ["fetch", "WebSocket", "localStorage", "crypto"];

/** Every test runs on an engine that has these, so only a phone would fail. */
const missingOnHermes = [
  { property: "toSorted" },
  { property: "toArray" },
  { property: "getOrInsert" },
  { property: "getOrInsertComputed" },
  { object: "Array", property: "fromAsync" },
  { object: "Map", property: "groupBy" },
  { object: "Object", property: "groupBy" },
  { object: "RegExp", property: "escape" },
  { object: "Uint8Array", property: "fromBase64" },
  { object: "Iterator" },
].map((missing) => ({ ...missing, message: "Hermes, which runs the phone app, lacks it." }));

export default defineConfig({
  fmt: { ignorePatterns: generated },
  lint: {
    ignorePatterns: generated,
    plugins: ["typescript", "unicorn", "oxc", "import", "react"],
    options: { typeAware: true },
    categories: { correctness: "error" },
    rules: {
      eqeqeq: ["error", "smart"],
      "import/no-cycle": "error",
      "react/rules-of-hooks": "error",
      "typescript/no-explicit-any": "error",
      "typescript/explicit-module-boundary-types": "error",
    },
    overrides: [
      {
        files: ["src/**"],
        rules: { "no-restricted-imports": neverImports(apart, siblings("app/.+|extension")) },
      },
      {
        files: ["app/**"],
        rules: { "no-restricted-imports": neverImports(apart, siblings("src|extension")) },
      },
      {
        files: ["extension/**"],
        rules: { "no-restricted-imports": neverImports(apart, siblings("src|app")) },
      },
      {
        files: ["core/**"],
        excludeFiles: tests,
        rules: {
          "no-restricted-imports": neverImports(
            "core runs everywhere: pass the platform's part in.",
            `${platforms}|${siblings("src|app|extension")}`,
          ),
          "no-restricted-globals": ["error", ...platformGlobals, ...injectedGlobals],
        },
      },
      {
        files: ["core/**", "app/**"],
        excludeFiles: tests,
        rules: { "no-restricted-properties": ["error", ...missingOnHermes] },
      },
      // Bun's `expect(…).rejects` is typed as synchronous although it must be awaited.
      { files: tests, rules: { "typescript/await-thenable": "off" } },
    ],
  },
});
