import { cp, rm } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";

const SERVER_DIRECTORY = path.join(import.meta.dirname, "../server");

/** These load files relative to their own location, so they stay in `node_modules`. */
const EXTERNAL_PACKAGES = ["node-pg-migrate", "pg", "pino", "piscina"];

/** Bundled CommonJS packages call `require` for Node's built-in modules. */
const REQUIRE_SHIM = `import { createRequire as createBundleRequire } from "node:module";
const require = createBundleRequire(import.meta.url);`;

/** Replaces `outputDirectory` with `main.js`, `route-worker.js` and the migrations. */
export async function bundleServer(outputDirectory: string): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    absWorkingDir: SERVER_DIRECTORY,
    entryPoints: ["./main.ts", "./route-building/route-worker.ts"],
    entryNames: "[name]",
    outdir: outputDirectory,
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    sourcemap: true,
    external: EXTERNAL_PACKAGES,
    banner: { js: REQUIRE_SHIM },
  });
  await cp(
    path.join(SERVER_DIRECTORY, "migrations"),
    path.join(outputDirectory, "migrations"),
    { recursive: true },
  );
}
