import {
  getLngScale,
  METERS_PER_DEGREE,
  type Bounds,
} from "@roundway/core/geo/coordinates";
import { getSum } from "@roundway/core/math/numbers";
import polylabel from "polylabel";
import { OSM_UNITS_PER_DEGREE } from "../osm/geometry-store";

export type Position = [lng: number, lat: number];

export function toPositions(coordinates: ArrayLike<number>): Position[] {
  const positions: Position[] = [];
  for (let index = 0; index < coordinates.length; index += 2) {
    positions.push([coordinates[index], coordinates[index + 1]]);
  }
  return positions;
}

/** Returns the closed ring of `bounds`, clockwise from the north-west corner. */
export function createRectangle([
  west,
  south,
  east,
  north,
]: Bounds): Position[] {
  return [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
    [west, north],
  ];
}

export function isClockwise(ring: readonly Position[]): boolean {
  const trapezoids = ring
    .slice(1)
    .map(
      ([lng, lat], index) => (lng - ring[index][0]) * (lat + ring[index][1]),
    );
  return getSum(trapezoids) > 0;
}

/** Returns a position deep inside a polygon. The coarse precision favours the centroid. */
export function findLabelPosition(
  rings: readonly ArrayLike<number>[],
  areaM2: number,
): Position {
  const lngScale = getLngScale(rings[0][1]);
  const [x, lat] = polylabel(
    rings.map((ring) =>
      toPositions(ring).map(([lng, y]): Position => [lng * lngScale, y]),
    ),
    Math.max(1, Math.sqrt(areaM2) / 12) / METERS_PER_DEGREE,
  );
  return [x / lngScale, lat];
}

export function isClosed(line: readonly Position[]): boolean {
  return getPositionKey(line[0]) === getPositionKey(line[line.length - 1]);
}

function getPositionKey([lng, lat]: Position): string {
  return `${Math.round(lng * OSM_UNITS_PER_DEGREE)},${Math.round(lat * OSM_UNITS_PER_DEGREE)}`;
}

/** Joins lines that share an end into chains. Only an `undirected` join reverses lines. */
export function joinLines(
  lines: readonly Position[][],
  mode: "directed" | "undirected",
): Position[][] {
  if (lines.length === 1) return [...lines];
  // End 2i is the first position of line i, and end 2i + 1 is its last.
  const endsByPosition = new Map<string, number[]>();
  const coincidentEnds = lines
    .flatMap((line) => [line[0], line[line.length - 1]])
    .map((position, end) => {
      const key = getPositionKey(position);
      const ends = endsByPosition.get(key) ?? [];
      if (ends.push(end) === 1) endsByPosition.set(key, ends);
      return ends;
    });
  const isJoined = new Uint8Array(lines.length);

  /** Returns the positions that follow `initialEnd`, in order away from its line. */
  function collectContinuation(initialEnd: number): Position[] {
    const positions: Position[] = [];
    for (let end = initialEnd; ;) {
      const nextEnd = coincidentEnds[end].find(
        (candidate) =>
          !isJoined[candidate >> 1] &&
          (mode === "undirected" || candidate % 2 !== initialEnd % 2),
      );
      if (nextEnd === undefined) return positions;
      isJoined[nextEnd >> 1] = 1;
      const line = lines[nextEnd >> 1];
      for (let index = 1; index < line.length; index++) {
        positions.push(line[nextEnd % 2 ? line.length - 1 - index : index]);
      }
      end = nextEnd ^ 1;
    }
  }

  const chains: Position[][] = [];
  lines.forEach((line, index) => {
    if (isJoined[index]) return;
    isJoined[index] = 1;
    const tail = collectContinuation(2 * index + 1);
    chains.push(
      collectContinuation(2 * index)
        .reverse()
        .concat(line, tail),
    );
  });
  return chains;
}
