import { createHash } from "node:crypto";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import { VectorTile } from "@mapbox/vector-tile";
import { padBounds } from "@roundway/core/geo/bounds";
import {
  getBounds,
  offsetPosition,
  type LatLng,
} from "@roundway/core/geo/coordinates";
import { listTiles } from "@roundway/core/tiles/tile-grid";
import { TileCollector } from "@roundway/routing/tiles/tile-collector";
import Pbf from "pbf";
import { createPackReader } from "@/lib/map/tile-packs";

/** Near the centre of its zoom 14 tile, which is 1.7 km wide. */
export const ORIGIN = { lat: 45.0058, lng: 10.0085 };

export function getPosition(eastM: number, northM: number) {
  return {
    lat: offsetPosition(ORIGIN, 0, northM).lat,
    lng: offsetPosition(ORIGIN, 90, eastM).lng,
  };
}

/** Converts offsets from `ORIGIN` in metres, as `[east, north]`, to `[lng, lat]`. */
export function createLine(...offsetsM: number[][]) {
  return offsetsM.map(([eastM, northM]): [number, number] => {
    const { lat, lng } = getPosition(eastM, northM);
    return [lng, lat];
  });
}

/** Returns a closed counter-clockwise ring. */
export function createSquare(eastM: number, northM: number, sideM: number) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  return createLine(
    ...corners.map(([x, y]) => [
      eastM + (x * sideM) / 2,
      northM + (y * sideM) / 2,
    ]),
  );
}

export function getAddress(position: LatLng, z = 14) {
  return listTiles(getBounds([position]), z)[0];
}

interface TestFeature {
  tags: Record<string, string>;
  position?: LatLng;
  line?: number[][];
  rings?: number[][][];
}

/** Runs `features` through the real collector, for a region 4 km wide. */
export async function createTestPack(
  features: TestFeature[],
  {
    id = "test",
    center = ORIGIN,
    getElevationM = (_lat: number, _lng: number) => 0,
  } = {},
) {
  const collector = new TileCollector();
  const flattenRing = (ring: number[][]) => Float64Array.from(ring.flat());
  for (const { tags, position, line, rings } of features) {
    if (position) collector.visitNode({ id: 1, tags, ...position });
    if (line)
      collector.visitWay({
        id: 1,
        tags,
        nodeIds: [],
        coordinates: flattenRing(line),
      });
    if (rings)
      collector.visitArea({
        id: 1,
        tags,
        source: "way",
        rings: rings.map(flattenRing),
      });
  }
  const bounds = padBounds(getBounds([center]), 2000);
  const directory = await mkdtemp(path.join(tmpdir(), "tile-pack-"));
  const filePath = path.join(directory, "tiles.pmtiles");
  await collector.writePack(filePath, bounds, { getElevationM });
  const bytes = await readFile(filePath);
  await rm(directory, { recursive: true });
  const tilePackVersion = createHash("sha256").update(bytes).digest("hex");
  const source = {
    getKey: () => id,
    getBytes: async (offset: number, length: number) => ({
      data: new Uint8Array(bytes.subarray(offset, offset + length)).buffer,
    }),
  };
  return {
    region: { id, name: id, bounds, start: center, tilePackVersion },
    bytes,
    source,
    readTile: createPackReader(source),
  };
}
export type TestPack = Awaited<ReturnType<typeof createTestPack>>;

/** Creates a pack with one street that runs east through `ORIGIN`. */
export function createStreetPack(
  name: string,
  options?: Parameters<typeof createTestPack>[1],
) {
  return createTestPack(
    [
      {
        tags: { highway: "residential", name },
        line: createLine([-2000, 0], [2000, 0]),
      },
    ],
    options,
  );
}

export function readLayer(
  compressedTile: Uint8Array | null,
  layerName: string,
) {
  const layer = new VectorTile(new Pbf(gunzipSync(compressedTile!))).layers[
    layerName
  ];
  return Array.from({ length: layer?.length ?? 0 }, (_, index) =>
    layer.feature(index),
  );
}

export function readStreetNames(compressedTiles: Uint8Array[]) {
  return compressedTiles.flatMap((tile) =>
    readLayer(tile, "street").map(({ properties }) => properties.name),
  );
}
