import { spawnSync } from "node:child_process";
import { mkdirSync, readdirSync, truncateSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { ImportError } from "@roundway/routing/import/import-error";
import {
  importRegion,
  type ImportOptions,
} from "@roundway/routing/import/import-region";
import { buildCoverage, findRegion } from "@roundway/routing/regions/coverage";
import { loadRegions } from "@roundway/routing/regions/load-region";
import { REGION_FILE_NAMES } from "@roundway/routing/regions/region-files";
import { createBuildTask } from "@roundway/server/route-building/create-tasks";
import { describe, expect, test } from "vitest";
import { encodeOsmPbf } from "../../dev/sample-region/encode-osm-pbf";
import {
  createDirectory,
  createFile,
  createStreetGrid,
  encodeHgt,
  startHttpServer,
} from "./fixtures";

const GRID = createStreetGrid({ lat: -33.5, lng: -70.5 }, 21);
const STRAY_NODE = {
  id: 9000,
  lat: 10,
  lng: 10,
  tags: { place: "city", name: "Elsewhere" },
};
const EXTRACT = encodeOsmPbf({ ...GRID, nodes: [...GRID.nodes, STRAY_NODE] });
const DEM_TILE = encodeHgt(() => 520);

function createOptions(): ImportOptions {
  return {
    regionsDirectory: createDirectory(),
    id: "town",
    name: "Town",
    osmSource: createFile("town.osm.pbf", EXTRACT),
    demSources: [createFile("S34W071.hgt", DEM_TILE)],
    demType: "surface",
  };
}

describe("importRegion", () => {
  test("imports from a URL, with the network's bounds rather than the extract's", async () => {
    const url = await startHttpServer((_, response) => response.end(EXTRACT));
    const options = { ...createOptions(), osmSource: `${url}/town.osm.pbf` };
    await importRegion(options);
    const [{ summary }] = await loadRegions(options.regionsDirectory);
    expect(summary).toMatchObject({
      id: "town",
      name: "Town",
      bounds: [-70.5, -33.5, -70.48, -33.48].map((degrees) =>
        expect.closeTo(degrees, 4),
      ),
    });
  });

  test("replaces a region, changing the tile pack version only with its content", async () => {
    const options = createOptions();
    const { tilePackVersion } = await importRegion(options);
    expect(await importRegion(options)).toMatchObject({ tilePackVersion });
    expect(
      await importRegion({ ...options, bounds: [-71, -34, -70.49, -33] }),
    ).not.toMatchObject({ tilePackVersion });
    expect(readdirSync(options.regionsDirectory)).toEqual(["town"]);
  });

  test("leaves the existing region intact after each kind of failure", async () => {
    const options = createOptions();
    const summary = await importRegion(options);
    const url = await startHttpServer((request, response) => {
      if (request.url === "/forbidden")
        return void response.writeHead(403).end();
      response.writeHead(200, { "Content-Length": EXTRACT.length });
      response.write(EXTRACT.subarray(0, 100), () => response.destroy());
    });
    const failures: [Partial<ImportOptions>, string][] = [
      [
        { osmSource: createFile("cut.osm.pbf", EXTRACT.subarray(0, -9)) },
        "truncated",
      ],
      [{ osmSource: createDirectory() }, "no OSM extract file"],
      [{ osmSource: `${url}/forbidden` }, "HTTP 403"],
      [{ osmSource: `${url}/interrupted` }, "Cannot download"],
      [{ bounds: [0, 0, 1, 1] }, "no network"],
      [{ demSources: [createDirectory()] }, "holds no .hgt"],
      [{ demSources: [createFile("N01E001.hgt", DEM_TILE)] }, "tile S34W071"],
    ];
    for (const [overrides, message] of failures) {
      const result = importRegion({
        ...options,
        name: "Changed",
        ...overrides,
      });
      await expect(result).rejects.toThrow(ImportError);
      await expect(result).rejects.toThrow(message);
    }
    expect(readdirSync(options.regionsDirectory)).toEqual(["town"]);
    expect((await loadRegions(options.regionsDirectory))[0].summary).toEqual(
      summary,
    );
  });

  test("does not replace a directory that is not a region", async () => {
    const options = createOptions();
    const directory = join(options.regionsDirectory, "town");
    mkdirSync(directory);
    writeFileSync(join(directory, "notes.txt"), "");
    await expect(importRegion(options)).rejects.toThrow("is not a region");
    expect(readdirSync(directory)).toEqual(["notes.txt"]);
  });
});

test.each(Object.values(REGION_FILE_NAMES))(
  "loadRegions asks for a new import if %s is truncated",
  async (fileName) => {
    const options = createOptions();
    await importRegion(options);
    truncateSync(join(options.regionsDirectory, "town", fileName), 64);
    await expect(loadRegions(options.regionsDirectory)).rejects.toThrow(
      /town.*region:import/,
    );
  },
);

describe("region:import", () => {
  function runCommand(...args: string[]) {
    const { regionsDirectory, osmSource, demSources } = createOptions();
    const result = spawnSync(
      process.execPath,
      [
        "--import",
        "tsx",
        "scripts/import-region.ts",
        "--osm",
        osmSource,
        "--dem",
        ...demSources,
        ...args,
      ],
      {
        env: { ...process.env, REGIONS_DIRECTORY: regionsDirectory },
        encoding: "utf8",
      },
    );
    return { ...result, regionsDirectory };
  }

  test("crops to a box with negative coordinates and derives the name from the id", async () => {
    const { status, stdout, regionsDirectory } = runCommand(
      "--id",
      "La-Reina",
      "--bbox",
      "-71, -34, -70.4895, -33",
    );
    expect(status).toBe(0);
    expect(stdout).toMatch(/Reading the extract.*Imported La Reina/s);
    const [{ summary }] = await loadRegions(regionsDirectory);
    expect(summary.id).toBe("la-reina");
    expect(summary.bounds[2]).toBeCloseTo(-70.49, 4);
  });

  test.each([
    [["--id", "new/town"], '--id "new/town" is invalid'],
    [["--id", "town", "--bbox", "3,2,1,4"], "west < east"],
    [["--id", "town", "--osm", "package.json"], "not an .osm.pbf file"],
  ])("refuses %j with one line", (args, message) => {
    const { status, stderr, regionsDirectory } = runCommand(...args);
    expect(status).toBe(1);
    expect(stderr.trim().split("\n")).toEqual([
      expect.stringContaining(message),
    ]);
    expect(readdirSync(regionsDirectory)).toEqual([]);
  });
});

describe("findRegion", () => {
  function createRegion(
    id: string,
    ...grids: [lat: number, lng: number, sideCount: number][]
  ) {
    const nodes = grids.flatMap(
      ([lat, lng, sideCount]) =>
        createStreetGrid({ lat, lng }, sideCount).nodes,
    );
    return {
      id,
      coverage: buildCoverage(
        Float64Array.from(nodes.flatMap(({ lat, lng }) => [lng, lat])),
      ),
    };
  }

  const regions = [
    createRegion("district", [0.02, 0.02, 10]),
    createRegion("county", [0, 0, 60], [0.3, 0.3, 10]),
    createRegion("enclave", [0.2, 0.2, 10]),
  ];

  test.each([
    ["where two overlap", 0.025, "county"],
    ["in an enclave within another's bounds", 0.205, "enclave"],
    ["on a field inside a region", 0.075, "county"],
    ["within the bounds but far from any network", 0.13, undefined],
    ["1 km outside the bounds", -0.01, undefined],
  ])("%s", (_, degrees, expectedId) => {
    expect(findRegion(regions, { lat: degrees, lng: degrees }, 2500)?.id).toBe(
      expectedId,
    );
  });

  test("a landmark's region does not change with the target distance", () => {
    const landmarkRegions = regions.map((region) => ({
      ...region,
      summary: region,
      places: { getLandmark: () => ({ name: "Tower" }) },
    }));
    const request = {
      mode: "landmark",
      landmarkId: "1",
      lat: 0.025,
      lng: 0.025,
    };
    expect(
      [0.5, 10].map(
        (targetKm) =>
          createBuildTask(landmarkRegions, { ...request, targetKm }).regionId,
      ),
    ).toEqual(["county", "county"]);
  });
});
