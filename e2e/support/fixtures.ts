import { fork } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type Page,
} from "@playwright/test";

interface WorkerFixtures {
  /** Default: the generated sample region alone. */
  regionsDirectory: string;
  server: { url: string; databaseUrl: string };
}

interface TestFixtures {
  /** Opens a page with storage of its own, like a second phone. */
  openDevice(): Promise<Page>;
}

/** Runs `runTest` and then fails the test if a page threw an uncaught error. */
async function guardPageErrors(
  context: BrowserContext,
  runTest: () => Promise<void>,
) {
  const errors: string[] = [];
  context.on("weberror", (event) =>
    errors.push(event.error().stack || String(event.error())),
  );
  await runTest();
  expect(errors, "uncaught errors in the page").toEqual([]);
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  regionsDirectory: ["", { scope: "worker", option: true }],
  server: [
    async ({ regionsDirectory }, provide) => {
      const child = fork(
        path.join(import.meta.dirname, "server-process.ts"),
        [path.resolve("dev/dist"), regionsDirectory],
        { execArgv: ["--import", "tsx"] },
      );
      const exit = once(child, "exit");
      const [server] = await Promise.race([once(child, "message"), exit]);
      if (!server?.url)
        throw new Error(`The server process exited with code ${server}`);
      await provide(server);
      child.disconnect();
      await exit;
    },
    { scope: "worker", timeout: 180_000 },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  context: ({ context }, provide) =>
    guardPageErrors(context, () => provide(context)),
  async openDevice({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return context.newPage();
    });
    for (const context of contexts) await context.close();
  },
});

export { expect };
