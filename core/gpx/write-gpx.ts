import XmlBuilder from "fast-xml-builder";
import { splitSegments } from "../analysis/trace";
import { ELEVATION_SPACING_M, getElevationAt } from "../elevation/profile";
import type { LatLng } from "../geo/coordinates";
import { getPositionAt, measureLine } from "../geo/measured-line";
import { decodePolyline } from "../geo/polyline";
import type { Activity } from "../schemas/activity";
import type { ActivityType } from "../schemas/fields";
import type { Maneuver, Route } from "../schemas/route";
import type { TrackPoint } from "../schemas/track";

/** The GPX schema fixes the order of child elements, which is the order of the keys. */
type XmlElement = Record<string, unknown>;

const TRACK_TYPES: Record<ActivityType, string> = {
  run: "running",
  ride: "cycling",
  walk: "walking",
};

const xmlBuilder = new XmlBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: "@",
  format: true,
});

function writeDocument(children: XmlElement): string {
  return xmlBuilder.build({
    "?xml": { "@version": "1.0", "@encoding": "UTF-8" },
    gpx: {
      "@version": "1.1",
      "@creator": "Roundway",
      "@xmlns": "http://www.topografix.com/GPX/1/1",
      "@xmlns:gpxtpx":
        "http://www.garmin.com/xmlschemas/TrackPointExtension/v1",
      ...children,
    },
  });
}

function createPoint(
  { lat, lng }: LatLng,
  elevationM: number | null,
): XmlElement {
  return {
    "@lat": lat.toFixed(6),
    "@lon": lng.toFixed(6),
    ele: elevationM?.toFixed(1),
  };
}

/** Returns the FIT course point type, from which a device picks the arrow of a waypoint. */
function getCoursePointType({ action, modifier }: Maneuver): string {
  if (action === "uturn") return "u_turn";
  if (action === "straight" || !modifier) return action;
  return modifier === "keep" ? `${action}_fork` : `${modifier}_${action}`;
}

/** Writes a course: one track with elevations, and one waypoint per turn. */
export function writeRouteGpx(route: Route): string {
  const line = measureLine(decodePolyline(route.polyline));
  const getElevationM = (distanceM: number): number =>
    getElevationAt(route.elevations, line.lengthM, distanceM);
  // Long segments are subdivided, so that a hill on a straight street reaches the device.
  const pointDistancesM = line.distancesM.flatMap((distanceM, index) => {
    if (index === 0) return distanceM;
    const segmentM = distanceM - line.distancesM[index - 1];
    const partCount = Math.ceil(segmentM / (2 * ELEVATION_SPACING_M));
    return Array.from(
      { length: partCount },
      (_, partIndex) =>
        distanceM - (segmentM * (partCount - 1 - partIndex)) / partCount,
    );
  });
  return writeDocument({
    metadata: {
      name: route.name,
      copyright: {
        "@author": "OpenStreetMap contributors",
        license: "https://www.openstreetmap.org/copyright",
      },
    },
    wpt: route.maneuvers
      .filter(({ action }) => action !== "arrive")
      .map((maneuver) => ({
        ...createPoint(maneuver, getElevationM(maneuver.distanceFromStartM)),
        name: maneuver.instruction,
        sym: getCoursePointType(maneuver),
        type: getCoursePointType(maneuver),
      })),
    trk: {
      name: route.name,
      type: TRACK_TYPES[route.activity],
      trkseg: {
        trkpt: pointDistancesM.map((distanceM) =>
          createPoint(getPositionAt(line, distanceM), getElevationM(distanceM)),
        ),
      },
    },
  });
}

export interface GpxActivity {
  name: string;
  activity: Pick<Activity, "type" | "startedAt">;
  points: readonly TrackPoint[];
}

/** Writes a recording with its times and heart rates, and one track segment per stretch between pauses. */
export function writeActivityGpx({
  name,
  activity,
  points,
}: GpxActivity): string {
  const segments = splitSegments(points).map((segment) => ({
    trkpt: segment.map((point) => ({
      ...createPoint(point, point.altM),
      time: point.t,
      extensions:
        point.hr === null
          ? undefined
          : { "gpxtpx:TrackPointExtension": { "gpxtpx:hr": point.hr } },
    })),
  }));
  return writeDocument({
    metadata: { name, time: activity.startedAt },
    trk: { name, type: TRACK_TYPES[activity.type], trkseg: segments },
  });
}
