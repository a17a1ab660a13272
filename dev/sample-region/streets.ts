import type { OsmTags } from "@roundway/routing/osm/osm-visitor";
import { createNameSource } from "./names";
import type { Plan } from "./plan";
import {
  getCenter,
  getLeftOffsetM,
  getLengthM,
  getPointAlong,
  getSizeM,
  intersectLine,
  listEdges,
  splitPolygon,
  TOLERANCE_M,
  type Point,
  type Polygon,
  type Segment,
} from "./plane";
import { getZone, isRural, type Zone } from "./zones";

/** A street's end moves by up to this share of its polygon's size to meet another street. */
const SNAP_SHARE = 0.2;
const COLUMN_WIDTH_M = 50;
const MIN_CORNER_DISTANCE_M = 30;
const MIN_COUNTRY_ROAD_SIZE_M = 4200;
const MIN_LANE_SIZE_M = 1500;
const MIN_TRACK_SIZE_M = 620;
const MIN_WOOD_PATH_SIZE_M = 380;

interface StreetEnd {
  point: Point;
  /** The street that ends there. */
  tags?: OsmTags;
}

/** Returns a function that halves a polygon with a street, or with a mere field boundary. */
export function createPolygonDivider(
  plan: Plan,
): (polygon: Polygon) => Polygon[] {
  const drawName = createNameSource(plan);
  const streetEndsByColumn = new Map<number, StreetEnd[]>();

  /** Returns the street ends in the north-south strip that contains `x`. */
  function getStreetEnds(x: number): StreetEnd[] {
    const column = Math.floor(x / COLUMN_WIDTH_M);
    const streetEnds = streetEndsByColumn.get(column) ?? [];
    streetEndsByColumn.set(column, streetEnds);
    return streetEnds;
  }

  /** Prefers a crossroads to two junctions a few metres apart. */
  function snapEnd(
    point: Point,
    edge: Segment,
    maxDistanceM: number,
  ): StreetEnd {
    const candidates: StreetEnd[] = [];
    for (
      let x = point[0] - maxDistanceM;
      x < point[0] + maxDistanceM + COLUMN_WIDTH_M;
      x += COLUMN_WIDTH_M
    ) {
      candidates.push(...getStreetEnds(x));
    }
    return (
      candidates.find(
        ({ point: other }) =>
          getLengthM([other, point]) < maxDistanceM &&
          Math.abs(getLeftOffsetM(edge, other)) < TOLERANCE_M &&
          edge.every(
            (corner) =>
              getLengthM([corner, other]) <
              getLengthM(edge) - MIN_CORNER_DISTANCE_M,
          ),
      ) ?? { point }
    );
  }

  function drawTags(zone: Zone, sizeM: number): OsmTags | undefined {
    if (sizeM > MIN_COUNTRY_ROAD_SIZE_M)
      return {
        highway: "tertiary",
        surface: "asphalt",
        name: drawName(["Road"]),
      };
    if (sizeM > MIN_LANE_SIZE_M)
      return {
        highway: "unclassified",
        surface: "asphalt",
        name: drawName(["Lane", "Farm Lane"]),
      };
    if (isRural(zone)) {
      if (sizeM > MIN_TRACK_SIZE_M)
        return {
          highway: "track",
          surface: plan.drawItem(["asphalt", "compacted", "gravel"]),
        };
      return zone === "wood" && sizeM > MIN_WOOD_PATH_SIZE_M
        ? { highway: "path", surface: "dirt" }
        : undefined;
    }
    if (zone === "oldTown") {
      const isPedestrian = sizeM < 170 && plan.drawBoolean(0.5);
      return {
        highway: isPedestrian ? "pedestrian" : "residential",
        name: drawName(isPedestrian ? ["Passage", "Yard"] : ["Street", "Row"]),
        oneway: !isPedestrian && plan.drawBoolean(0.3) ? "yes" : undefined,
        surface: "paving_stones",
        lit: "yes",
      };
    }
    if (sizeM < 200 && plan.drawBoolean(0.15))
      return { highway: "footway", surface: "asphalt" };
    return {
      highway: "residential",
      name: drawName(
        zone === "terraces"
          ? ["Street", "Terrace", "Place"]
          : ["Road", "Avenue", "Drive", "Way", "Grove", "Crescent"],
      ),
      surface: "asphalt",
      lit: zone === "terraces" || plan.drawBoolean(0.6) ? "yes" : "no",
    };
  }

  return (polygon) => {
    const sizeM = getSizeM(polygon);
    const zone = getZone(getCenter(polygon));
    const [longestEdge, ...otherEdges] = listEdges(polygon).sort(
      (a, b) => getLengthM(b) - getLengthM(a),
    );
    const fraction = plan.drawNumber(0.38, 0.62);
    const maxSkew = zone === "terraces" || zone === "suburb" ? 0.04 : 0.2;
    const line: Segment = [
      getPointAlong(longestEdge, fraction),
      getPointAlong(
        longestEdge,
        fraction + plan.drawNumber(-maxSkew, maxSkew),
        getLengthM(longestEdge),
      ),
    ];
    const [from, to] = [longestEdge, ...otherEdges].flatMap((edge) => {
      const point = intersectLine(edge, line);
      return point ? [snapEnd(point, edge, sizeM * SNAP_SHARE)] : [];
    });
    const newTags = drawTags(zone, sizeM);
    if (newTags) {
      // A street keeps its name across a crossroads.
      const tags =
        [from.tags, to.tags].find(
          (other) => other?.highway === newTags.highway,
        ) ?? newTags;
      plan.addFeature([from.point, to.point], tags);
      for (const { point } of [from, to])
        getStreetEnds(point[0]).push({ point, tags });
    }
    return splitPolygon(polygon, [from.point, to.point]);
  };
}
