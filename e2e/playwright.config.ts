import { defineConfig } from "@playwright/test";
import { programPath } from "../scripts/programs";

export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: "../test-results",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: process.env.CI === "true",
  reporter: "list",
  use: {
    actionTimeout: 20_000,
    navigationTimeout: 60_000,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    screenshot: "only-on-failure",
    // Caching the whole app for every device is slow. The tests of that turn it on.
    serviceWorkers: "block",
    launchOptions: {
      executablePath: programPath("chromium"),
      args: [
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-quic",
        "--use-fake-device-for-media-stream",
      ],
    },
  },
});
