import { existsSync } from "node:fs";
import path from "node:path";
import type { LaunchOptions } from "@playwright/test";

const COMMAND_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns the options that launch the system's Chromium: `CHROMIUM_PATH`, or else the first on `PATH`. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? "")
      .split(path.delimiter)
      .flatMap((directory) =>
        COMMAND_NAMES.map((name) => path.join(directory, name)),
      )
      .find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error(
      `PATH has none of ${COMMAND_NAMES.join(", ")}; set CHROMIUM_PATH to the browser's executable`,
    );
  return { executablePath, args: ["--disable-gpu", "--disable-quic"] };
}
