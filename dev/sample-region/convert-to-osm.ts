import Flatbush from "flatbush";
import type { OsmElements } from "./encode-osm-pbf";
import type { Feature } from "./plan";
import {
  getLengthM,
  getPointAlong,
  intersectLine,
  listSegments,
  TOLERANCE_M,
  type Point,
  type Segment,
} from "./plane";
import { toPosition } from "./terrain";

/** Close enough for a warped line to look curved. */
const TOWN_NODE_SPACING_M = 40;
const RURAL_NODE_SPACING_M = 100;
const TOWN_RADIUS_M = 3500;

/** Gives highways a shared node wherever they meet, and warps the plan onto the globe. */
export function convertToOsm(features: readonly Feature[]): OsmElements {
  const nodes: OsmElements["nodes"] = [];
  const nodeIdsByKey = new Map<string, number>();

  function getNodeId(point: Point): number {
    const key = `${Math.round(point[0] * 10)},${Math.round(point[1] * 10)}`;
    const id =
      nodeIdsByKey.get(key) ??
      nodes.push({ id: nodes.length + 1, ...toPosition(point) });
    nodeIdsByKey.set(key, id);
    return id;
  }

  const lines = features.map((feature) => ({
    ...feature,
    segments: listSegments(feature.points),
  }));
  const junctionsBySegment = findJunctions(
    lines.flatMap(({ tags, segments }) => (tags.highway ? segments : [])),
  );
  const ways: OsmElements["ways"] = [];
  for (const { points, segments, tags } of lines) {
    const firstId = getNodeId(points[0]);
    if (segments.length === 0) {
      nodes[firstId - 1].tags = tags;
      continue;
    }
    const laterIds = segments
      .flatMap((segment) =>
        listSegments([
          segment[0],
          ...(junctionsBySegment.get(segment) ?? []),
          segment[1],
        ]),
      )
      .flatMap(subdivideSegment)
      .map(getNodeId);
    const nodeIds = [firstId, ...laterIds].filter(
      (id, index, ids) => id !== ids[index - 1],
    );
    ways.push({ id: ways.length + 1, nodeIds, tags });
  }
  return { nodes, ways };
}

/** Returns evenly spaced points after the start of `segment`, up to its end. */
function subdivideSegment(segment: Segment): Point[] {
  const isInTown = segment.some(
    (point) => Math.hypot(...point) < TOWN_RADIUS_M,
  );
  const spacingM = isInTown ? TOWN_NODE_SPACING_M : RURAL_NODE_SPACING_M;
  const count = Math.ceil(getLengthM(segment) / spacingM);
  return Array.from({ length: count }, (_, index) =>
    index === count - 1
      ? segment[1]
      : getPointAlong(segment, (index + 1) / count),
  );
}

/** Returns, in order along each segment, the points where others cross or touch it. */
function findJunctions(segments: Segment[]): Map<Segment, Point[]> {
  const boxes = segments.map(
    ([[x1, y1], [x2, y2]]) =>
      [
        Math.min(x1, x2) - TOLERANCE_M,
        Math.min(y1, y2) - TOLERANCE_M,
        Math.max(x1, x2),
        Math.max(y1, y2),
      ] as const,
  );
  const spatialIndex = new Flatbush(segments.length);
  for (const box of boxes) spatialIndex.add(...box);
  spatialIndex.finish();

  const junctions = segments.map((): Point[] => []);
  segments.forEach((segment, index) => {
    for (const otherIndex of spatialIndex.search(
      ...boxes[index],
      (other) => other > index,
    )) {
      const point = intersectLine(segment, segments[otherIndex]);
      if (!point || !intersectLine(segments[otherIndex], segment)) continue;
      junctions[index].push(point);
      junctions[otherIndex].push(point);
    }
    junctions[index].sort(
      (a, b) => getLengthM([segment[0], a]) - getLengthM([segment[0], b]),
    );
  });
  return new Map(segments.map((segment, index) => [segment, junctions[index]]));
}
