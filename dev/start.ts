// `npm run dev`: the real server with a mail catcher, and the dev entry point on Expo's web server.
import { listRegionIds } from "@roundway/routing/regions/region-files";
import {
  getRegionsDirectory,
  loadEnvironmentFile,
} from "@roundway/server/settings";
import { exitWithError } from "@roundway/server/startup-error";
import getPort from "get-port";
import { createDatabaseIfMissing, getDatabaseUrl } from "./database";
import { startExpoServer } from "./expo-server";
import { ensureSampleRegion } from "./sample-region/ensure-sample-region";
import { SAMPLE_REGION_ID } from "./sample-region/sample-region";
import { startDevServer } from "./server";

const PREFERRED_API_PORT = 3000;
const PREFERRED_APP_PORT = 8081;

async function startDevelopment(): Promise<void> {
  loadEnvironmentFile();
  // A database fault is reported before the slower steps start.
  await createDatabaseIfMissing(getDatabaseUrl());

  const regionsDirectory = getRegionsDirectory();
  const regionIds = await listRegionIds(regionsDirectory);
  if (regionIds.length === 0 || regionIds.includes(SAMPLE_REGION_ID)) {
    console.log("Preparing the generated sample town…");
    await ensureSampleRegion(regionsDirectory);
  }

  const appUrl = new URL(
    `http://localhost:${await getPort({ port: PREFERRED_APP_PORT })}`,
  );
  const server = await startDevServer({
    environment: {
      PORT:
        process.env.PORT || String(await getPort({ port: PREFERRED_API_PORT })),
    },
    publicUrl: appUrl.origin,
    corsOrigins: [`http://127.0.0.1:${appUrl.port}`],
    regionsDirectory,
  });
  await startExpoServer(appUrl, server.url);
  console.log(
    `\nRoundway is running at ${appUrl.origin}\nAPI: ${server.url}   Caught mail: ${server.url}/dev/inbox\n`,
  );
}

startDevelopment().catch(exitWithError);
