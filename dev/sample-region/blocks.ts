import type { Plan } from "./plan";
import {
  containsPoint,
  getCenter,
  getLengthM,
  getPointAlong,
  insetPolygon,
  listEdges,
  type Polygon,
} from "./plane";
import type { Zone } from "./zones";

const BUILDING_STYLES = {
  oldTown: { setbackM: 6, plotWidthM: 15, depthM: 17, frontShare: 0.97 },
  terraces: { setbackM: 9, plotWidthM: 24, depthM: 13, frontShare: 0.92 },
  suburb: { setbackM: 13, plotWidthM: 23, depthM: 11, frontShare: 0.58 },
  village: { setbackM: 12, plotWidthM: 34, depthM: 11, frontShare: 0.45 },
};
const VACANT_PLOT_PROBABILITY = 0.07;

/** Covers an undivided polygon with wood, a field, or buildings along its streets. */
export function fillBlock(plan: Plan, block: Polygon, zone: Zone): void {
  if (zone === "wood") {
    plan.addArea(block, { landuse: "forest" });
  } else if (zone === "farmland") {
    plan.addArea(insetPolygon(block, 5), {
      landuse: plan.drawBoolean(0.18) ? "meadow" : "farmland",
    });
  } else {
    plan.addArea(block, { landuse: "residential" });
    addBuildings(plan, block, BUILDING_STYLES[zone]);
  }
}

function addBuildings(
  plan: Plan,
  block: Polygon,
  {
    setbackM,
    plotWidthM,
    depthM,
    frontShare,
  }: (typeof BUILDING_STYLES)["suburb"],
): void {
  const buildingLine = insetPolygon(block, setbackM);
  const buildings: Polygon[] = [];
  for (const edge of listEdges(buildingLine)) {
    const plotCount = Math.round(getLengthM(edge) / plotWidthM);
    const cornerBuildings = [...buildings];
    for (let plot = 0; plot < plotCount; plot++) {
      const gapShare = ((1 - frontShare) / 2) * plan.drawNumber(0.6, 1.3);
      const [from, to] = [plot + gapShare, plot + 1 - gapShare].map(
        (offset) => offset / plotCount,
      );
      const backM = depthM * plan.drawNumber(0.8, 1.25);
      const building = [
        getPointAlong(edge, from),
        getPointAlong(edge, to),
        getPointAlong(edge, to, backM),
        getPointAlong(edge, from, backM),
      ];
      const hasRoom =
        building.every((corner) => containsPoint(buildingLine, corner)) &&
        !cornerBuildings.some(
          (other) =>
            reachesInto(building, other) || reachesInto(other, building),
        );
      if (hasRoom && !plan.drawBoolean(VACANT_PLOT_PROBABILITY))
        buildings.push(building);
    }
  }
  for (const building of buildings) plan.addArea(building, { building: "yes" });
}

function reachesInto(polygon: Polygon, other: Polygon): boolean {
  return [getCenter(polygon), ...polygon].some((point) =>
    containsPoint(other, point),
  );
}
