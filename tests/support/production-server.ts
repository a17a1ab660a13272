import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createInterface } from "node:readline";

interface ServerProcess {
  pid: number;
  port: number;
  /** Sends `signal` and returns the exit status. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

/** Runs the production bundle at `mainPath` and waits until it listens. */
export async function spawnServer(
  mainPath: string,
  environment: Record<string, string | undefined>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [mainPath], {
    env: {
      ...process.env,
      MAIL_FROM: "hello@roundway.test",
      AUTH_SECRET: randomUUID(),
      PUBLIC_URL: "http://localhost",
      HOST: "127.0.0.1",
      PORT: "0",
      LOG_LEVEL: "info",
      ...environment,
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  let port: number | undefined;
  for await (const line of createInterface(child.stdout)) {
    ({ port } = JSON.parse(line));
    if (port) break;
  }
  if (!port) throw new Error(`${mainPath} exited before listening`);
  child.stdout.resume();
  return {
    pid: child.pid!,
    port,
    async stop(signal) {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
