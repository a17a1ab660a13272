import path from "node:path";
import { createLogger } from "./logger";
import { RATE_LIMITS } from "./rate-limits/rules";
import { loadEnvironmentFile, parseSettings } from "./settings";
import { startServer } from "./start-server";
import { exitWithError } from "./startup-error";

async function runServer(): Promise<void> {
  loadEnvironmentFile();
  const settings = parseSettings(process.env);
  const logger = createLogger(settings.logLevel);
  const server = await startServer({
    settings,
    logger,
    rateLimits: RATE_LIMITS,
    webDirectory: path.join(import.meta.dirname, "../web"),
  });
  const shutdownSignal = new Promise((resolve) => {
    process.on("SIGTERM", resolve).on("SIGINT", resolve);
  });
  logger.info(
    { port: server.port, publicUrl: settings.publicUrl },
    "Server listening",
  );
  logger.info({ signal: await shutdownSignal }, "Shutting down");
  await server.close();
}

runServer().catch(exitWithError);
