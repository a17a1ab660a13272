import { defineConfig } from "@playwright/test";
import baseConfig from "../../playwright.config";

export default defineConfig<object, { regionsDirectory: string }>(baseConfig, {
  testDir: ".",
  timeout: 900_000,
  projects: [{ name: "screenshots" }],
  use: {
    regionsDirectory: process.env.REGIONS_DIRECTORY,
    deviceScaleFactor: 2,
  },
});
