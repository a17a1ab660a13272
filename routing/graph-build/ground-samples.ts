import {
  getBearingDeg,
  type LatLng,
  offsetPosition,
} from "@roundway/core/geo/coordinates";
import {
  findSegmentIndex,
  getPositionAt,
} from "@roundway/core/geo/measured-line";
import type { ElevationModel } from "../elevation-model/elevation-model";
import { getArcLine } from "../graph/edge-geometry";
import { buildOffsets } from "../graph/offsets";
import { ANY_ACCESS } from "../profiles/attributes";
import type { Topology } from "./topology";

export const MAX_SAMPLE_SPACING_M = 25;
const CROSS_SLOPE_OFFSET_M = 40;

/** The DEM along the open edges. The edges that meet at a node share one slot for it. */
export class GroundSamples {
  /** The range of each edge's evenly spaced samples. */
  readonly edgeOffsets: Uint32Array;
  /** Indexed by the result of `getSlot`. */
  readonly elevationsM: Float32Array;
  /** The terrain's steepest slope at a right angle to the way. */
  readonly crossSlopes: Float32Array;

  constructor(
    readonly topology: Topology,
    private readonly model: ElevationModel,
  ) {
    const { edgeAttributes, edgeLengthsM, nodeCount } = topology;
    const edgeCount = edgeAttributes.length;
    this.edgeOffsets = buildOffsets(edgeCount, (edge) =>
      edgeAttributes[edge] & ANY_ACCESS
        ? Math.ceil(edgeLengthsM[edge] / MAX_SAMPLE_SPACING_M) + 1
        : 0,
    );
    this.elevationsM = new Float32Array(
      nodeCount + this.edgeOffsets[edgeCount],
    );
    this.crossSlopes = new Float32Array(this.elevationsM.length);
    for (let edge = 0; edge < edgeCount; edge++) {
      if (edgeAttributes[edge] & ANY_ACCESS) this.sampleEdge(edge);
    }
  }

  /** Returns -1 for a closed edge. */
  getIntervalCount(edge: number): number {
    return this.edgeOffsets[edge + 1] - this.edgeOffsets[edge] - 1;
  }

  /** Returns the slot of sample `index` of `edge`. A node's slot is the node's number. */
  getSlot(edge: number, index: number): number {
    const { arcHeads, nodeCount } = this.topology;
    if (index === 0) return arcHeads[2 * edge + 1];
    return index === this.getIntervalCount(edge)
      ? arcHeads[2 * edge]
      : nodeCount + this.edgeOffsets[edge] + index;
  }

  private sampleEdge(edge: number): void {
    const line = getArcLine(this.topology, 2 * edge);
    const intervalCount = this.getIntervalCount(edge);
    for (let index = 0; index <= intervalCount; index++) {
      const distanceM = (line.lengthM * index) / intervalCount;
      const position = getPositionAt(line, distanceM);
      const segment = findSegmentIndex(line, distanceM);
      const bearingDeg = getBearingDeg(
        line.positions[segment],
        line.positions[segment + 1],
      );
      const slot = this.getSlot(edge, index);
      this.elevationsM[slot] = this.getElevationM(position);
      for (const sideDeg of [-90, 90]) {
        const sideM = this.getElevationM(
          offsetPosition(position, bearingDeg + sideDeg, CROSS_SLOPE_OFFSET_M),
        );
        const slope =
          Math.abs(sideM - this.elevationsM[slot]) / CROSS_SLOPE_OFFSET_M;
        if (slope > this.crossSlopes[slot]) this.crossSlopes[slot] = slope;
      }
    }
  }

  private getElevationM({ lat, lng }: LatLng): number {
    return this.model.getElevationM(lat, lng);
  }
}
