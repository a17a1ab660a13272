import { getElevationSampleCount } from "@roundway/core/elevation/profile";
import { offsetPosition } from "@roundway/core/geo/coordinates";
import { encodePolyline } from "@roundway/core/geo/polyline";
import { SAMPLE_START } from "../../dev/sample-region/sample-region";
import { createRouteRecord } from "../support/records";

/** Returns a clockwise regular polygon with rolling hills and a maneuver at each corner. */
export function createPolygonLoop(sideCount: number, sideM: number) {
  const lengthM = sideCount * sideM;
  const radiusM = sideM / (2 * Math.sin(Math.PI / sideCount));
  const positions = Array.from({ length: sideCount + 1 }, (_, index) =>
    offsetPosition(SAMPLE_START, (360 * index) / sideCount, radiusM),
  );
  return createRouteRecord({
    name: "Polygon loop",
    actualKm: lengthM / 1000,
    startLat: positions[0].lat,
    startLng: positions[0].lng,
    polyline: encodePolyline(positions),
    elevations: Array.from(
      { length: getElevationSampleCount(lengthM) },
      (_, index) => 100 + 10 * Math.sin(index / 30),
    ),
    maneuvers: positions.slice(1).map((position, index) => ({
      ...position,
      index,
      action: index < sideCount - 1 ? "right" : "arrive",
      instruction: "Turn right",
      distanceFromStartM: (index + 1) * sideM,
    })),
    reverseManeuvers: null,
  });
}
