import Flatbush from "flatbush";
import { getBox, getSignedAreaM2, projectOnSegment } from "../planar/lines";
import { Polygon } from "../planar/polygon";
import { ANY_ACCESS, GREEN, TUNNEL } from "../profiles/attributes";
import type { SceneryKind } from "../profiles/scenery";
import { getEdgeProbes } from "./edge-probes";
import type { Topology } from "./topology";

export interface SceneryFeature {
  kind: SceneryKind;
  isArea: boolean;
  name: number;
  /** An area's rings or a single line, as interleaved longitude and latitude. */
  lines: Float64Array[];
}

/** A way this close to a feature's outline runs along the feature. */
const MARGINS_M: Record<SceneryKind, number> = { vegetation: 12, water: 45 };
/** Smaller areas are verges and fountains. */
const MIN_AREA_M2 = 4000;
/** Of overlapping named features, the one whose size is nearest to this names an edge. */
const IDEAL_NAMED_AREA_M2 = 2_000_000;
const LINE_EQUIVALENT_AREA_M2 = 200_000;

/** Calls `visitProbe` at least once for each probe inside `feature` or within its margin. */
function visitCoveredProbes(
  { kind, isArea, lines }: SceneryFeature,
  probes: readonly number[],
  probeIndex: Flatbush,
  visitProbe: (probe: number) => void,
): void {
  if (isArea) {
    const polygon = new Polygon(lines);
    for (const probe of probeIndex.search(...getBox(lines[0]))) {
      if (polygon.containsPoint(probes[2 * probe], probes[2 * probe + 1])) {
        visitProbe(probe);
      }
    }
  }
  const marginM = MARGINS_M[kind];
  for (const line of lines) {
    for (let index = 0; index + 2 < line.length; index += 2) {
      for (const probe of probeIndex.search(
        ...getBox(line.subarray(index, index + 4), marginM),
      )) {
        const { distanceM } = projectOnSegment(
          line,
          index,
          probes[2 * probe],
          probes[2 * probe + 1],
        );
        if (distanceM <= marginM) visitProbe(probe);
      }
    }
  }
}

/** Returns the name index of the feature at each probe, or -1 where there is none. */
function findProbeScenery(
  topology: Topology,
  probes: readonly number[],
  features: readonly SceneryFeature[],
): Int32Array {
  const probeNames = new Int32Array(probes.length / 2).fill(-1);
  if (probes.length === 0) return probeNames;
  const probeIndex = new Flatbush(probeNames.length, undefined, Float32Array);
  for (let index = 0; index < probes.length; index += 2) {
    probeIndex.add(probes[index], probes[index + 1]);
  }
  probeIndex.finish();

  const nameRanks = new Float32Array(probeNames.length).fill(Infinity);
  for (const feature of features) {
    const lines = feature.lines.map((line) =>
      topology.projection.projectCoordinates(line),
    );
    const areaM2 = feature.isArea
      ? Math.abs(getSignedAreaM2(lines[0]))
      : LINE_EQUIVALENT_AREA_M2;
    if (areaM2 < MIN_AREA_M2) continue;
    const nameRank = feature.name
      ? Math.abs(Math.log(areaM2 / IDEAL_NAMED_AREA_M2))
      : Infinity;
    visitCoveredProbes({ ...feature, lines }, probes, probeIndex, (probe) => {
      if (nameRank > nameRanks[probe]) return;
      nameRanks[probe] = nameRank;
      probeNames[probe] = feature.name;
    });
  }
  return probeNames;
}

/**
 * Sets `GREEN` on the edges that lie at least half in a park or wood or beside water.
 * Returns the name index of that feature for each edge.
 */
export function markSceneryEdges(
  topology: Topology,
  features: readonly SceneryFeature[],
): Uint32Array {
  const { edgeAttributes } = topology;
  const probes: number[] = [];
  const probeOffsets = new Uint32Array(edgeAttributes.length + 1);
  edgeAttributes.forEach((attributes, edge) => {
    if (attributes & ANY_ACCESS && !(attributes & TUNNEL)) {
      probes.push(...getEdgeProbes(topology, edge));
    }
    probeOffsets[edge + 1] = probes.length / 2;
  });
  const probeNames = findProbeScenery(topology, probes, features);

  const edgeSceneryNames = new Uint32Array(edgeAttributes.length);
  for (let edge = 0; edge < edgeAttributes.length; edge++) {
    const names: number[] = [];
    for (
      let probe = probeOffsets[edge];
      probe < probeOffsets[edge + 1];
      probe++
    ) {
      if (probeNames[probe] >= 0) names.push(probeNames[probe]);
    }
    if (
      names.length === 0 ||
      2 * names.length < probeOffsets[edge + 1] - probeOffsets[edge]
    ) {
      continue;
    }
    edgeAttributes[edge] |= GREEN;
    edgeSceneryNames[edge] = names[names.length >> 1];
  }
  return edgeSceneryNames;
}
