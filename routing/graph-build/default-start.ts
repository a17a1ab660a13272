import type { LatLng } from "@roundway/core/geo/coordinates";
import { getArcLine } from "../graph/edge-geometry";
import { getNorm } from "../planar/lines";
import {
  ANY_ACCESS,
  BESIDE_MAJOR_ROAD,
  BRIDGE,
  GREEN,
  isMajorRoad,
  TUNNEL,
} from "../profiles/attributes";
import type { Components } from "./components";
import type { Topology } from "./topology";

const DENSITY_CELL_SIZE_M = 2000;
const CELL_ROW_STRIDE = 2 ** 16;
/** How much farther from the centre a start may lie in order to have each quality. */
const GREEN_BONUS_M = 1000;
const QUIET_JUNCTION_BONUS_M = 3000;
const MAIN_COMPONENT_BONUS_M = 100_000;

/** Returns the mean position of the open edges in the grid cell that has the most of them. */
function findDensestPoint({
  arcHeads,
  edgeAttributes,
  nodeX,
  nodeY,
}: Topology): [x: number, y: number] {
  const cells = new Map<
    number,
    { count: number; sumX: number; sumY: number }
  >();
  edgeAttributes.forEach((attributes, edge) => {
    if (!(attributes & ANY_ACCESS)) return;
    const node = arcHeads[2 * edge];
    const key =
      Math.floor(nodeY[node] / DENSITY_CELL_SIZE_M) * CELL_ROW_STRIDE +
      Math.floor(nodeX[node] / DENSITY_CELL_SIZE_M);
    const cell = cells.get(key) ?? { count: 0, sumX: 0, sumY: 0 };
    cell.count++;
    cell.sumX += nodeX[node];
    cell.sumY += nodeY[node];
    cells.set(key, cell);
  });
  const { count, sumX, sumY } = [...cells.values()].reduce((best, cell) =>
    cell.count > best.count ? cell : best,
  );
  return [sumX / count, sumY / count];
}

/** Chooses a quiet, preferably green junction near the densest part of the network. */
export function findDefaultStart(
  topology: Topology,
  profileComponents: readonly Components[],
): LatLng {
  const { arcHeads, edgeAttributes, nodeArcOffsets, nodeX, nodeY } = topology;
  const [centerX, centerY] = findDensestPoint(topology);
  const maxLengthsM = profileComponents.map(({ lengthsM }) =>
    lengthsM.reduce((a, b) => Math.max(a, b)),
  );
  let bestEdge = 0;
  let bestRankM = Infinity;
  edgeAttributes.forEach((attributes, edge) => {
    if (!(attributes & ANY_ACCESS)) return;
    const node = arcHeads[2 * edge + 1];
    const isQuietJunction =
      (attributes & (ANY_ACCESS | BESIDE_MAJOR_ROAD | BRIDGE | TUNNEL)) ===
        ANY_ACCESS &&
      !isMajorRoad(attributes) &&
      nodeArcOffsets[node + 1] - nodeArcOffsets[node] > 2;
    const isInMainComponents = profileComponents.every(
      ({ nodeComponents, lengthsM }, index) =>
        lengthsM[nodeComponents[node]] === maxLengthsM[index],
    );
    const rankM =
      getNorm(nodeX[node] - centerX, nodeY[node] - centerY) -
      (attributes & GREEN ? GREEN_BONUS_M : 0) -
      (isQuietJunction ? QUIET_JUNCTION_BONUS_M : 0) -
      (isInMainComponents ? MAIN_COMPONENT_BONUS_M : 0);
    if (rankM < bestRankM) [bestEdge, bestRankM] = [edge, rankM];
  });
  return getArcLine(topology, 2 * bestEdge).positions[0];
}
