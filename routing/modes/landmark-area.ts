import {
  getDistanceM,
  interpolatePosition,
  type LatLng,
  offsetPosition,
} from "@roundway/core/geo/coordinates";
import {
  getPositionAt,
  type MeasuredLine,
  measureLine,
} from "@roundway/core/geo/measured-line";
import { getEdgePointPosition, projectOnLine } from "../graph/edge-geometry";
import type { Graph } from "../graph/graph";
import { type SnappedPoint, snapPosition } from "../graph/snapping";
import { Corridor } from "../planar/corridor";
import { Polygon } from "../planar/polygon";
import type { Profile } from "../profiles/attributes";

export const LANDMARK_SNAP_RADIUS_M = 500;
/** A way passes the landmark if it is at most this much farther from it than the nearest way. */
const PASSING_TOLERANCE_M = 35;
const POINT_PROBE_BEARINGS_DEG = [0, 90, 180, 270];
const OUTLINE_PROBE_COUNT = 5;
/** Probes lie this far inside an outline, and prefer its own paths, so that loops enter a park. */
const OUTLINE_INSET_M = 50;
const OUTSIDE_PENALTY_M = 100;
const SHORE_DISTANCE_M = 50;

/** Where a landmark is, as a point or an area, and where routes can pass it. */
export class LandmarkArea {
  /** A closed ring, which has zero length for a point. */
  private readonly outline: MeasuredLine;
  private readonly polygon: Polygon;
  private readonly shore: Corridor;

  constructor(
    private readonly graph: Graph,
    private readonly center: LatLng,
    outline: readonly LatLng[] = [center],
  ) {
    this.outline = measureLine([...outline, outline[0]]);
    const ring = graph.projection.projectPositions(this.outline.positions);
    this.polygon = new Polygon([ring]);
    this.shore = new Corridor(ring, SHORE_DISTANCE_M);
  }

  /** Returns whether a projected point is inside the area or next to it. */
  isNear(x: number, y: number): boolean {
    return this.polygon.containsPoint(x, y) || this.shore.containsPoint(x, y);
  }

  /** Returns the straight-line distance, which is 0 inside the area. */
  getDistanceM(position: LatLng): number {
    const [x, y] = this.graph.projection.projectPositions([position]);
    return this.polygon.containsPoint(x, y)
      ? 0
      : projectOnLine(this.graph, this.outline, position).distanceM;
  }

  /** Returns distinct points that pass the landmark and connect with `start`, nearest to `start` first. */
  findAccessPoints(profile: Profile, start: SnappedPoint): SnappedPoint[] {
    const { graph, polygon } = this;
    const startPosition = getEdgePointPosition(graph, start);
    const getPenaltyM = (edge: number, component: number): number => {
      if (component !== start.component) return Infinity;
      const [head, tail] = graph.arcHeads.subarray(2 * edge);
      return polygon.containsPoint(
        (graph.nodeX[head] + graph.nodeX[tail]) / 2,
        (graph.nodeY[head] + graph.nodeY[tail]) / 2,
      )
        ? 0
        : OUTSIDE_PENALTY_M;
    };
    const matches = this.listProbes(startPosition).flatMap((probe) => {
      const point = snapPosition(graph, probe, {
        profile,
        radiusM: LANDMARK_SNAP_RADIUS_M,
        getPenaltyM,
      });
      if (!point) return [];
      const position = getEdgePointPosition(graph, point);
      return { point, position, gapM: this.getDistanceM(position) };
    });
    const maxGapM =
      Math.min(...matches.map(({ gapM }) => gapM)) + PASSING_TOLERANCE_M;
    return matches
      .filter(
        ({ point, gapM }, index) =>
          gapM <= maxGapM &&
          matches.findIndex((other) => other.point.edge === point.edge) ===
            index,
      )
      .sort(
        (a, b) =>
          getDistanceM(startPosition, a.position) -
          getDistanceM(startPosition, b.position),
      )
      .map(({ point }) => point);
  }

  private listProbes(start: LatLng): LatLng[] {
    const { graph, center, outline } = this;
    if (outline.lengthM === 0) {
      return [
        center,
        ...POINT_PROBE_BEARINGS_DEG.map((bearingDeg) =>
          offsetPosition(center, bearingDeg, PASSING_TOLERANCE_M),
        ),
      ];
    }
    const nearestM = projectOnLine(graph, outline, start).offsetM;
    const outlineProbes = Array.from(
      { length: OUTLINE_PROBE_COUNT },
      (_, index) => {
        const position = getPositionAt(
          outline,
          (nearestM + (outline.lengthM * index) / OUTLINE_PROBE_COUNT) %
            outline.lengthM,
        );
        return interpolatePosition(
          position,
          center,
          Math.min(1, OUTLINE_INSET_M / getDistanceM(position, center)),
        );
      },
    );
    return [...outlineProbes, center];
  }
}
