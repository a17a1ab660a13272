import { spawn } from "node:child_process";
import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 250;

/** Starts Expo's web server for this directory, and resolves once its bundle is built. Either process's exit ends both. */
export async function startExpoServer(
  appUrl: URL,
  apiUrl: string,
): Promise<void> {
  const expo = spawn(
    "expo",
    ["start", "--web", "--localhost", "--port", appUrl.port],
    {
      cwd: import.meta.dirname,
      stdio: ["ignore", "inherit", "inherit"],
      shell: process.platform === "win32",
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
        BROWSER: "none",
      },
    },
  );
  expo.once("exit", (exitCode) => process.exit(exitCode ?? 0));
  process.once("exit", () => expo.kill());
  for (const signal of ["SIGINT", "SIGTERM"])
    process.once(signal, () => process.exit());

  let page: Response | null = null;
  while (!page?.ok)
    page = await sleep(POLL_INTERVAL_MS)
      .then(() => fetch(appUrl))
      .catch(() => null);
  for (const [, scriptPath] of (await page.text()).matchAll(
    /<script src="([^"]+)"/g,
  )) {
    await (await fetch(new URL(scriptPath, appUrl))).arrayBuffer();
  }
}
