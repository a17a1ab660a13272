// Fails if a production export contains a module from dev/, or a phone export lacks the expected tile pack.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

for (const platform of ["ios", "android", "web"]) {
  const directory = path.join(process.argv[2], "_expo/static/js", platform);
  const sources = readdirSync(directory)
    .filter((name) => name.endsWith(".map"))
    .flatMap(
      (name) =>
        JSON.parse(readFileSync(path.join(directory, name), "utf8")).sources,
    )
    .filter(
      (source) =>
        !source.includes("node_modules/") || source.includes("@roundway/"),
    );
  assert(
    sources.some((source) => source.endsWith("/lib/runtime.ts")),
    `The ${platform} source maps do not name the app's modules`,
  );
  assert.deepEqual(
    sources.filter((source) => /(^|\/)dev\//.test(source)),
    [],
    `The ${platform} export contains modules from dev/`,
  );
  console.log(`${platform}: ${sources.length} project modules, none from dev/`);
}

if (process.argv.includes("--expect-tile-pack")) {
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(process.argv[2], "metadata.json"), "utf8"),
  );
  for (const platform of ["ios", "android"]) {
    assert(
      fileMetadata[platform].assets.some(({ ext }) => ext === "pmtiles"),
      `The ${platform} export contains no tile pack`,
    );
    console.log(`${platform}: the tile pack is bundled`);
  }
}
