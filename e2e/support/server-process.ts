// Runs one Playwright worker's server in a process of its own, until the parent disconnects.
import { getSampleRegionsDirectory } from "../../tests/support/sample-region";
import { startTestServer } from "../../tests/support/test-server";

const [webDirectory, regionsDirectory] = process.argv.slice(2);
const server = await startTestServer({
  webDirectory,
  regionsDirectory: regionsDirectory || (await getSampleRegionsDirectory()),
});
process.once(
  "disconnect",
  () => void server.close().finally(() => process.exit()),
);
process.send!({ url: server.url, databaseUrl: server.databaseUrl });
