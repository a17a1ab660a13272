import type { Plan } from "./plan";
import {
  closeRing,
  getCenter,
  getLengthM,
  getPointAlong,
  insetPolygon,
  listEdges,
  roundCorners,
  type Point,
  type Polygon,
} from "./plane";
import { SAMPLE_LANDMARK_NAMES } from "./sample-region";
import { sampleNoise } from "./terrain";

const PATH_TAGS = { highway: "path", bicycle: "yes", surface: "fine_gravel" };
const MIN_ENTRANCE_EDGE_M = 90;

/** Returns an irregular round ring at about `scale` of the way from `center` to the edge of `polygon`. */
function drawRing(
  plan: Plan,
  polygon: Polygon,
  center: Point,
  scale: number,
  variation: number,
): Point[] {
  return roundCorners(
    listEdges(polygon)
      .flatMap((edge) => [edge[0], getCenter(edge)])
      .map((point) =>
        getPointAlong(
          [center, point],
          scale * plan.drawNumber(1 - variation, 1),
        ),
      ),
  );
}

function findNearestPoint(points: Point[], target: Point): Point {
  return points.reduce((a, b) =>
    getLengthM([a, target]) <= getLengthM([b, target]) ? a : b,
  );
}

/** Adds a park with a circuit and a gate on each side. Returns where the gates' paths meet the circuit. */
function addGrounds(
  plan: Plan,
  polygon: Polygon,
  name: string | undefined,
  circuitName: string,
): Point[] {
  plan.addArea(insetPolygon(polygon, 7), { leisure: "park", name });
  const circuit = drawRing(plan, polygon, getCenter(polygon), 0.9, 0.12);
  plan.addFeature(closeRing(circuit), { ...PATH_TAGS, name: circuitName });
  return listEdges(polygon)
    .filter((edge) => getLengthM(edge) > MIN_ENTRANCE_EDGE_M)
    .flatMap((edge) => [edge[0], getCenter(edge)])
    .map((gate) => {
      const junction = findNearestPoint(circuit, gate);
      plan.addFeature([gate, junction], PATH_TAGS);
      return junction;
    });
}

/** Returns a gently curved line between two points. */
function drawCurve(plan: Plan, from: Point, to: Point): Point[] {
  const bulgeM = getLengthM([from, to]) * plan.drawNumber(-0.14, 0.14);
  const innerPoints = [1, 2, 3, 4, 5, 6, 7].map((step) =>
    getPointAlong(
      [from, to],
      step / 8,
      bulgeM * Math.sin((Math.PI * step) / 8),
    ),
  );
  return [from, ...innerPoints, to];
}

export function addTownPark(plan: Plan, polygon: Polygon, name: string): void {
  const junctions = addGrounds(plan, polygon, name, `${name} Walk`);
  const center = getCenter(polygon);
  const pondCenter = getPointAlong([center, polygon[0]], 0.25);
  const pondPath = drawRing(plan, polygon, pondCenter, 0.38, 0.15);
  plan.addArea(drawRing(plan, polygon, pondCenter, 0.29, 0.45), {
    natural: "water",
    water: "pond",
  });
  plan.addArea(
    drawRing(
      plan,
      polygon,
      getPointAlong([center, polygon[2]], 0.8),
      0.34,
      0.4,
    ),
    { natural: "wood" },
  );
  plan.addFeature(closeRing(pondPath), PATH_TAGS);
  for (const junction of junctions.filter((_, index) => index % 2 === 0)) {
    plan.addFeature(
      drawCurve(plan, junction, findNearestPoint(pondPath, junction)),
      PATH_TAGS,
    );
  }
}

export function addLakePark(plan: Plan, polygon: Polygon, name: string): void {
  const [junction] = addGrounds(plan, polygon, undefined, "Lakeshore Path");
  const center = getCenter(polygon);
  const shore = drawRing(plan, polygon, center, 0.8, 0.2).map((point) =>
    getPointAlong([center, point], 0.8 + 0.2 * sampleNoise(point, 170, 12)),
  );
  plan.addArea(shore, { natural: "water", water: "lake", name });
  plan.addFeature([getCenter([junction, polygon[0]])], {
    amenity: "cafe",
    name: "Boathouse Café",
  });
}

export function addHillPark(plan: Plan, polygon: Polygon, name: string): void {
  const junctions = addGrounds(plan, polygon, name, "Beacon Trail");
  const summit = getCenter(polygon);
  plan.addArea(drawRing(plan, polygon, summit, 0.85, 0.35), {
    natural: "wood",
  });
  plan.addFeature([summit], {
    tourism: "viewpoint",
    name: SAMPLE_LANDMARK_NAMES.viewpoint,
  });
  plan.addFeature([junctions[1], summit], {
    highway: "steps",
    name: "Beacon Steps",
  });
  for (const junction of junctions.filter((_, index) => index % 2 === 0)) {
    plan.addFeature(drawCurve(plan, junction, summit), {
      highway: "path",
      surface: "dirt",
    });
  }
}
