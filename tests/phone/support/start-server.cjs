const { fork } = require("node:child_process");
const { once } = require("node:events");
const path = require("node:path");

/** Starts the real server on the sample region, and passes its origin to the workers as `PUBLIC_URL`. */
module.exports = async function startServer() {
  const child = fork(
    path.join(__dirname, "../../../e2e/support/server-process.ts"),
    { execArgv: ["--import", "tsx"] },
  );
  const [server] = await Promise.race([
    once(child, "message"),
    once(child, "exit"),
  ]);
  if (!server?.url)
    throw new Error(`The server process exited with code ${server}`);
  globalThis.serverProcess = child;
  process.env.PUBLIC_URL = server.url;
};
