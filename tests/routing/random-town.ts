import { createRandomSource } from "@roundway/core/math/random";
import { createTestMap } from "./test-graph";

export const BLOCK_M = 150;
const JITTER_M = 40;

/** Each kind states by itself where it is legal, independently of the profiles. */
const WAY_KINDS = [
  { weight: 20, tags: {}, foot: [true, true], ride: [true, true] },
  {
    weight: 2,
    tags: { highway: "secondary" },
    foot: [true, true],
    ride: [true, true],
  },
  {
    weight: 2,
    tags: { oneway: "yes" },
    foot: [true, true],
    ride: [true, false],
  },
  {
    weight: 2,
    tags: { oneway: "-1" },
    foot: [true, true],
    ride: [false, true],
  },
  {
    weight: 2,
    tags: { highway: "footway" },
    foot: [true, true],
    ride: [false, false],
  },
  {
    weight: 1,
    tags: { highway: "cycleway", foot: "no" },
    foot: [false, false],
    ride: [true, true],
  },
  {
    weight: 1,
    tags: { "oneway:foot": "yes" },
    foot: [true, false],
    ride: [true, true],
  },
  {
    weight: 1,
    tags: { access: "private" },
    foot: [false, false],
    ride: [false, false],
  },
  {
    weight: 1,
    tags: { highway: "motorway" },
    foot: [false, false],
    ride: [false, false],
  },
].flatMap((kind) => Array(kind.weight).fill(kind));
const MISSING_WAY_SHARE = 0.1;
const LOCKED_GATE_SHARE = 0.02;

export function getTownElevationM(x, y) {
  return 100 + 15 * Math.sin(x / 400) + 10 * Math.cos(y / 300);
}

/** Generates an irregular grid of `size` × `size` nodes with one-ways, closed ways and locked gates. */
export function createRandomTown(seed, size) {
  const random = createRandomSource(seed);
  const points = {};
  const nodeTags = {};
  const segments = [];
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const name = `${column},${row}`;
      points[name] = [column, row].map(
        (index) => index * BLOCK_M + (random() - 0.5) * JITTER_M,
      );
      if (random() < LOCKED_GATE_SHARE) {
        nodeTags[name] = { barrier: "gate", locked: "yes" };
      }
      for (const neighbor of [`${column - 1},${row}`, `${column},${row - 1}`]) {
        if (!points[neighbor] || random() < MISSING_WAY_SHARE) continue;
        segments.push({
          nodes: [neighbor, name],
          ...WAY_KINDS[Math.floor(random() * WAY_KINDS.length)],
        });
      }
    }
  }
  const ways = segments.map(({ nodes, tags }) => [nodes, tags]);
  const segmentsByNode = Object.fromEntries(
    Object.keys(points).map((name) => [name, []]),
  );
  for (const segment of segments) {
    for (const name of segment.nodes) segmentsByNode[name].push(segment);
  }
  return {
    ...createTestMap({
      points,
      ways,
      nodeTags,
      getElevationM: getTownElevationM,
    }),
    points,
    /** Returns the grid node that is nearest to a point, with its segments. */
    findNode([x, y]) {
      const name = `${Math.abs(Math.round(x / BLOCK_M))},${Math.abs(Math.round(y / BLOCK_M))}`;
      const distanceM = Math.hypot(points[name][0] - x, points[name][1] - y);
      return {
        distanceM,
        isLocked: name in nodeTags,
        segments: segmentsByNode[name],
      };
    },
  };
}
