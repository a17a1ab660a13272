import type { LatLng } from "@roundway/core/geo/coordinates";
import { IdIndex } from "../collections/id-index";
import { NumberList } from "../collections/number-list";

/** OpenStreetMap stores coordinates with seven decimals. */
export const OSM_UNITS_PER_DEGREE = 1e7;
export const MISSING_NODE = -1;

/** Node positions and the node lists of ways, which later elements refer to by id. */
export class GeometryStore {
  readonly nodeIds = new IdIndex();
  private readonly nodeCoordinates = new NumberList(Int32Array);
  private readonly wayIds = new IdIndex();
  private readonly wayEnds = new NumberList(Uint32Array);
  private readonly wayNodes = new NumberList(Int32Array);

  /** Returns `false` for a duplicate, which merged extracts can contain. */
  addNode(id: number, lat: number, lng: number): boolean {
    if (this.nodeIds.add(id) * 2 < this.nodeCoordinates.length) return false;
    this.nodeCoordinates.push(Math.round(lng * OSM_UNITS_PER_DEGREE));
    this.nodeCoordinates.push(Math.round(lat * OSM_UNITS_PER_DEGREE));
    return true;
  }

  /** Returns `false` for a duplicate. */
  addWay(id: number, nodes: readonly number[]): boolean {
    if (this.wayIds.add(id) < this.wayEnds.length) return false;
    for (const node of nodes) this.wayNodes.push(node);
    this.wayEnds.push(this.wayNodes.length);
    return true;
  }

  /** Returns a way's node indices, with `MISSING_NODE` for each absent node or for an absent way. */
  getWayNodes(id: number): number[] {
    const index = this.wayIds.indexOf(id);
    if (index < 0) return [MISSING_NODE];
    const ends = this.wayEnds.values;
    return [
      ...this.wayNodes.values.subarray(ends[index - 1] ?? 0, ends[index]),
    ];
  }

  /** Returns the index of each of `nodeIds`, or `MISSING_NODE`. */
  findNodes(nodeIds: readonly number[]): number[] {
    return nodeIds.map((nodeId) => this.nodeIds.indexOf(nodeId));
  }

  getPosition(node: number): LatLng {
    const [lng, lat] = this.getCoordinates([node]);
    return { lat, lng };
  }

  /** Returns the interleaved longitudes and latitudes of `nodes`. */
  getCoordinates(nodes: readonly number[]): Float64Array {
    const units = this.nodeCoordinates.values;
    const coordinates = new Float64Array(nodes.length * 2);
    for (let index = 0; index < nodes.length; index++) {
      coordinates[index * 2] = units[nodes[index] * 2] / OSM_UNITS_PER_DEGREE;
      coordinates[index * 2 + 1] =
        units[nodes[index] * 2 + 1] / OSM_UNITS_PER_DEGREE;
    }
    return coordinates;
  }
}

/** Splits `nodes` at each `MISSING_NODE` into runs of at least two nodes. */
export function splitAtMissingNodes(nodes: readonly number[]): number[][] {
  const runs: number[][] = [];
  let runStart = 0;
  for (let index = 0; index <= nodes.length; index++) {
    if (index < nodes.length && nodes[index] !== MISSING_NODE) continue;
    if (index - runStart >= 2) runs.push(nodes.slice(runStart, index));
    runStart = index + 1;
  }
  return runs;
}
