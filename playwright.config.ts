import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions } from "./scripts/chromium";

export default defineConfig({
  testDir: "e2e",
  testIgnore: "production/**",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  retries: 0,
  reporter: "list",
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
