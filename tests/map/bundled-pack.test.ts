import { spawnSync } from "node:child_process";
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { writeManifest } from "@roundway/routing/regions/region-files";
import { afterAll, expect, test, vi } from "vitest";
import { RegionCatalog } from "@/lib/map/region-catalog";
import { TileCache } from "@/lib/map/tile-cache";
import { TileSource } from "@/lib/map/tile-source";
import { createTilePackSource } from "@/lib/platform/native/tile-pack-source";
import { createDatabase } from "@/lib/storage/database";
import { createTestServices } from "../support/test-device";
import {
  createStreetPack,
  getAddress,
  ORIGIN,
  readStreetNames,
} from "../support/tile-packs";

const projectDirectory = mkdtempSync(path.join(tmpdir(), "bundle-region-"));
const outputDirectory = path.join(projectDirectory, "generated/tile-packs");
afterAll(() => rmSync(projectDirectory, { recursive: true }));

// The two native modules are replaced by their documented behaviour on Node's file system.
vi.mock("expo-asset", () => ({
  Asset: {
    fromModule: () => ({
      downloadAsync: async () => ({
        localUri: path.join(outputDirectory, "test.pmtiles"),
      }),
    }),
  },
}));
vi.mock("expo-file-system", () => ({
  FileMode: { ReadOnly: "r" },
  File: class {
    constructor(private readonly uri: string) {}
    open() {
      const bytes = new Uint8Array(readFileSync(this.uri));
      return {
        offset: 0,
        readBytes(length: number) {
          return bytes.subarray(this.offset, (this.offset += length));
        },
      };
    }
  },
}));

function runBundleCommand(id: string) {
  return spawnSync(
    path.resolve("node_modules/.bin/tsx"),
    [path.resolve("scripts/bundle-region.ts"), "--id", id],
    {
      cwd: projectDirectory,
      env: { ...process.env, REGIONS_DIRECTORY: "regions" },
      encoding: "utf8",
    },
  );
}

const pack = await createStreetPack("Harbour Road");
const regionDirectory = path.join(projectDirectory, "regions/test");
mkdirSync(regionDirectory, { recursive: true });
writeFileSync(path.join(regionDirectory, "tiles.pmtiles"), pack.bytes);
await writeManifest(regionDirectory, pack.region);

test("after region:bundle, the phone's pack reader serves a tile with no server", async () => {
  expect(runBundleCommand(" Test ").status).toBe(0);
  vi.stubGlobal(
    "fetch",
    vi.fn().mockRejectedValue(new TypeError("Network request failed")),
  );
  const region = JSON.parse(
    readFileSync(path.join(outputDirectory, "test.json"), "utf8"),
  );
  const services = await createTestServices({
    bundledTilePacks: [{ region, source: createTilePackSource(1) }],
  });
  const cache = new TileCache(
    createDatabase(services.openDatabase),
    "user",
    services.clock,
  );
  const source = new TileSource(services, new RegionCatalog(services), cache);
  expect(readStreetNames(await source.loadTile(getAddress(ORIGIN)))).toEqual([
    "Harbour Road",
  ]);
});

test("region:bundle refuses an unknown id in one line that lists the imported regions", () => {
  const { status, stderr } = runBundleCommand("../other");
  expect(status).toBe(1);
  expect(stderr).toMatch(
    /^error: --id "..\/other" is not in regions, which has test;.*\n$/,
  );
});
