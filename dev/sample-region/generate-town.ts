import { createRandomSource } from "@roundway/core/math/random";
import { fillBlock } from "./blocks";
import { addMainRoads } from "./main-roads";
import { Plan, type Feature } from "./plan";
import { containsPoint, getCenter, getSizeM, type Polygon } from "./plane";
import { addNamedPoints, HILL_SITE, LAKE_SITE, SITES } from "./sites";
import { createPolygonDivider } from "./streets";
import type { TerrainAnchors } from "./terrain";
import { getZone, type Zone } from "./zones";

const SEED = 7;
const MAX_BLOCK_SIZE_M: Record<Zone, number> = {
  oldTown: 105,
  terraces: 140,
  suburb: 175,
  village: 190,
  wood: 380,
  farmland: 420,
};

/** Lays out the main roads, then halves the land between them until each piece is a site or a block. */
export function generateTown(): {
  features: Feature[];
  anchors: TerrainAnchors;
} {
  const plan = new Plan(createRandomSource(SEED));
  const dividePolygon = createPolygonDivider(plan);
  const anchors = { summit: HILL_SITE.point, lake: LAKE_SITE.point };

  function developPolygon(polygon: Polygon): void {
    const sizeM = getSizeM(polygon);
    const center = getCenter(polygon);
    const zone = getZone(center);
    const sites = SITES.filter(({ point }) => containsPoint(polygon, point));
    const site = sites.find(({ maxSizeM }) => sizeM <= maxSizeM);
    if (site) {
      site.addTo(plan, polygon, site.name);
      if (site === HILL_SITE) anchors.summit = center;
      if (site === LAKE_SITE) anchors.lake = center;
    } else if (sites.length === 0 && sizeM <= MAX_BLOCK_SIZE_M[zone]) {
      fillBlock(plan, polygon, zone);
    } else {
      dividePolygon(polygon).forEach(developPolygon);
    }
  }

  addMainRoads(plan).forEach(developPolygon);
  addNamedPoints(plan);
  return { features: plan.features, anchors };
}
