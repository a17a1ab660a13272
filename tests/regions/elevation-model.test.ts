import { gzipSync } from "node:zlib";
import { openDemSources } from "@roundway/routing/elevation-model/dem-sources";
import type { DemType } from "@roundway/routing/elevation-model/elevation-model";
import { loadElevationModel } from "@roundway/routing/elevation-model/load-elevation-model";
import { createFileLocator } from "@roundway/routing/import/file-locator";
import { zipSync } from "fflate";
import { writeArrayBuffer } from "geotiff";
import { describe, expect, test } from "vitest";
import {
  createDirectory,
  createFile,
  encodeHgt,
  startHttpServer,
} from "./fixtures";

/** Rises by 1 m per 3″ northwards and 2 m per 3″ eastwards. */
const getSlopeM = (northDeg: number, eastDeg: number) =>
  1200 * northDeg + 2400 * eastDeg;
const SLOPE_TILE = encodeHgt(getSlopeM);

async function getElevationsM(
  sources: string[],
  positions: [lat: number, lng: number][],
  demType: DemType = "terrain",
) {
  const model = await loadElevationModel(
    await openDemSources(sources, createFileLocator(createDirectory())),
    demType,
    Float64Array.from(positions.flatMap(([lat, lng]) => [lng, lat])),
  );
  return positions.map(
    ([lat, lng]) => Math.round(model.getElevationM(lat, lng) * 10) / 10,
  );
}

/** Encodes 200 × 200 pixels of 1″ whose north-west corner is at 48.1, 11.1. */
function encodeGeoTiff(
  getElevationM: (column: number, row: number) => number,
  metadata = {},
) {
  const samples = Float32Array.from({ length: 200 * 200 }, (_, index) =>
    getElevationM(index % 200, Math.floor(index / 200)),
  );
  return new Uint8Array(
    writeArrayBuffer(samples, {
      width: 200,
      height: 200,
      ModelPixelScale: [1 / 3600, 1 / 3600, 0],
      ModelTiepoint: [0, 0, 0, 11.1, 48.1, 0],
      GeographicTypeGeoKey: 4326,
      GTModelTypeGeoKey: 2,
      ...metadata,
    }),
  );
}

function getPixelCenter(column: number, row: number): [number, number] {
  return [48.1 - (row + 0.5) / 3600, 11.1 + (column + 0.5) / 3600];
}

describe("SRTM tiles", () => {
  const archive = zipSync(
    { "tile.num": new Uint8Array(9), "tile.hgt": SLOPE_TILE },
    { level: 0 },
  );

  test.each([
    ["N48E011.hgt", 48, 11, SLOPE_TILE],
    ["S34W071.hgt.gz", -34, -71, gzipSync(SLOPE_TILE)],
    ["N37W123.SRTMGL3.hgt.zip", 37, -123, archive],
    ["NASADEM_HGT_s01e000.zip", -1, 0, archive],
  ])("interpolates in %s", async (name, south, west, content) => {
    expect(
      await getElevationsM(
        [createFile(name, content)],
        [[south + 0.2505, west + 0.5001]],
      ),
    ).toEqual([1500.8]);
  });

  test("reads a 1″ tile", async () => {
    const filePath = createFile(
      "N48E011.hgt",
      encodeHgt((northDeg) => northDeg * 3600, 3601),
    );
    expect(await getElevationsM([filePath], [[48.501, 11.5]])).toEqual([
      1803.6,
    ]);
  });

  test("is continuous across the seam between the tiles of a directory", async () => {
    const directory = createDirectory({
      "N48E011.hgt": SLOPE_TILE,
      "N49E011.hgt": encodeHgt((northDeg, eastDeg) =>
        getSlopeM(northDeg + 1, eastDeg),
      ),
      "readme.txt": "",
    });
    const elevationsM = await getElevationsM(
      [directory],
      [
        [48.9995, 11.5],
        [49, 11.5],
        [49.0005, 11.5],
      ],
      "surface",
    );
    expect(elevationsM).toEqual([2399.4, 2400, 2400.6]);
  });

  test("fills a void from its neighbours, and rejects one that is too wide", async () => {
    const isVoid = (northDeg: number, eastDeg: number) =>
      northDeg > 0.7 || Math.hypot(northDeg - 0.5, eastDeg - 0.5) < 0.004;
    const filePath = createFile(
      "N48E011.hgt",
      encodeHgt((...offset) =>
        isVoid(...offset) ? -32768 : getSlopeM(...offset),
      ),
    );
    const [elevationM] = await getElevationsM([filePath], [[48.501, 11.501]]);
    expect(Math.abs(elevationM - getSlopeM(0.501, 0.501))).toBeLessThan(1);
    await expect(getElevationsM([filePath], [[48.8, 11.5]])).rejects.toThrow(
      "tile N48E011",
    );
  });

  test("names every tile that the network needs and lacks, and no other", async () => {
    const result = getElevationsM(
      [createFile("N48E011.hgt", SLOPE_TILE)],
      [
        [48.999, 11.999],
        [49.005, 11.999],
        [-0.5, -0.5],
      ],
    );
    await expect(result).rejects.toThrow(
      /in tile N49E011 \([^)]+\), tile S01W001 \([^)]+\);/,
    );
  });

  test("downloads each tile of a URL template once and tolerates absent sea tiles", async () => {
    const paths: unknown[] = [];
    const url = await startHttpServer((request, response) => {
      paths.push(request.url);
      if (request.url?.includes("E011")) response.end(SLOPE_TILE);
      else response.writeHead(404).end();
    });
    const [elevationM] = await getElevationsM(
      [`${url}/{lat}/{lat}{lng}.hgt`],
      [
        [48.99, 11.99],
        [49.01, 11.99],
      ],
    );
    expect(elevationM).toBe(3564);
    expect(paths).toEqual([
      "/N48/N48E011.hgt",
      "/N48/N48E012.hgt",
      "/N49/N49E011.hgt",
      "/N49/N49E012.hgt",
    ]);
  });
});

describe("GeoTIFF", () => {
  test.each([
    ["area", 1, 520],
    ["point", 2, 525.5],
  ])(
    "locates the samples of raster type %s",
    async (_, GTRasterTypeGeoKey, expectedM) => {
      const filePath = createFile(
        "dem.tif",
        encodeGeoTiff((column, row) => 10 * column + row, {
          GTRasterTypeGeoKey,
        }),
      );
      expect(
        await getElevationsM([filePath], [getPixelCenter(50, 20)]),
      ).toEqual([expectedM]);
    },
  );

  test("takes no-data pixels from the next source", async () => {
    const sources = [
      createFile(
        "dem.TIFF",
        encodeGeoTiff((column) => (column < 100 ? 0 : 30), {
          GDAL_NODATA: "0",
        }),
      ),
      createFile(
        "N48E011.hgt",
        encodeHgt(() => 70),
      ),
    ];
    expect(
      await getElevationsM(sources, [
        getPixelCenter(50, 50),
        getPixelCenter(150, 50),
      ]),
    ).toEqual([70, 30]);
  });
});

describe("surface filter", () => {
  test("removes a tower block from a surface model only", async () => {
    const filePath = createFile(
      "dem.tif",
      encodeGeoTiff((column, row) =>
        Math.hypot(column - 100, row - 100) < 2 ? 120 : 40,
      ),
    );
    const positions = [getPixelCenter(100, 100)];
    expect(await getElevationsM([filePath], positions, "surface")).toEqual([
      40,
    ]);
    expect(await getElevationsM([filePath], positions, "terrain")).toEqual([
      120,
    ]);
  });

  test("keeps 90% of a hill that is 1 km wide", async () => {
    const filePath = createFile(
      "dem.tif",
      encodeGeoTiff(
        (column, row) =>
          100 * Math.exp(-((Math.hypot(column - 100, row - 100) / 22) ** 2)),
      ),
    );
    const [summitM] = await getElevationsM(
      [filePath],
      [getPixelCenter(100, 100)],
      "surface",
    );
    expect(summitM).toBeGreaterThan(90);
  });
});

test.each([
  ["N48E011.hgt", "bytes of samples, got 1000", SLOPE_TILE.subarray(0, 1000)],
  [
    "N48E011.hgt.gz",
    "unexpected end of file",
    gzipSync(SLOPE_TILE).subarray(0, 1000),
  ],
  ["N48E011.hgt.zip", "invalid zip data", "<html>Please sign in</html>"],
  ["heights.hgt", "expected a tile name", SLOPE_TILE],
  ["dem.png", "is not a .hgt", ""],
  ["text.tif", "Cannot read DEM", "text"],
  [
    "truncated.tif",
    "truncated at 90000 bytes",
    encodeGeoTiff(() => 5).subarray(0, 90_000),
  ],
  [
    "projected.tif",
    "expected geographic coordinates",
    encodeGeoTiff(() => 5, { GTModelTypeGeoKey: 1 }),
  ],
])("rejects %s with: %s", async (name, message, content) => {
  await expect(
    getElevationsM([createFile(name, content)], [getPixelCenter(150, 150)]),
  ).rejects.toThrow(message);
});
