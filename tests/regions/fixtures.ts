import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { LatLng } from "@roundway/core/geo/coordinates";
import { onTestFinished } from "vitest";
import type { OsmElements } from "../../dev/sample-region/encode-osm-pbf";

/** Creates a directory with `files`, which is removed after the current test. */
export function createDirectory(
  files: Record<string, Uint8Array | string> = {},
) {
  const directory = mkdtempSync(join(tmpdir(), "roundway-test-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [name, content] of Object.entries(files))
    writeFileSync(join(directory, name), content);
  return directory;
}

export function createFile(name: string, content: Uint8Array | string) {
  return join(createDirectory({ [name]: content }), name);
}

/** Starts a loopback server for the current test and returns its URL. */
export async function startHttpServer(listener: RequestListener) {
  const server = createServer(listener);
  await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve));
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Encodes an SRTM tile. `getElevationM` takes degrees from the tile's south-west corner. */
export function encodeHgt(
  getElevationM: (northDeg: number, eastDeg: number) => number,
  sideLength = 1201,
) {
  const samples = new Int16Array(sideLength ** 2);
  for (let row = 0; row < sideLength; row++) {
    for (let column = 0; column < sideLength; column++) {
      samples[row * sideLength + column] = Math.round(
        getElevationM(1 - row / (sideLength - 1), column / (sideLength - 1)),
      );
    }
  }
  return Buffer.from(samples.buffer).swap16();
}

/** Returns a square grid of `sideCount` × `sideCount` streets, 0.001° apart, north-east of `corner`. */
export function createStreetGrid(
  corner: LatLng,
  sideCount: number,
): OsmElements {
  const indices = [...Array(sideCount).keys()];
  const getId = (row: number, column: number) => 1 + row * sideCount + column;
  return {
    nodes: indices.flatMap((row) =>
      indices.map((column) => ({
        id: getId(row, column),
        lat: corner.lat + row / 1000,
        lng: corner.lng + column / 1000,
      })),
    ),
    ways: indices
      .flatMap((line) => [
        indices.map((column) => getId(line, column)),
        indices.map((row) => getId(row, line)),
      ])
      .map((nodeIds, index) => ({
        id: index + 1,
        nodeIds,
        tags: { highway: "residential" },
      })),
  };
}
