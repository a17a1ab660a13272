import {
  getDistanceM,
  getLngScale,
  type LatLng,
} from "@roundway/core/geo/coordinates";
import {
  getPositionAt,
  type MeasuredLine,
} from "@roundway/core/geo/measured-line";
import type { Route } from "@roundway/core/schemas/route";
import { greatest, range } from "d3-array";
import { i18n } from "@/lib/i18n/i18n";
import type { MapLine, MapMarker } from "@/lib/map/map-scene";

const LABEL_SAMPLE_COUNT = 32;
/** Within this distance the start marker covers the position. */
const MIN_CONNECTOR_M = 15;
/** Beyond this distance the user is looking at a route elsewhere. */
const MAX_CONNECTOR_M = 1000;
/** Makes the distance to earlier labels decide only where the lines coincide. */
const LABEL_SEPARATION_WEIGHT = 0.1;

/** Returns one position per line, where that line is farthest from the other lines. */
export function findLabelPositions(lines: readonly MeasuredLine[]): LatLng[] {
  const samplesByLine = lines.map((line) =>
    range(1, LABEL_SAMPLE_COUNT).map((index) =>
      getPositionAt(line, (index * line.lengthM) / LABEL_SAMPLE_COUNT),
    ),
  );
  const start = lines[0].positions[0];
  const lngScale = getLngScale(start.lat);
  // This runs on 20,000 pairs before the screen's first paint, so it uses no trigonometry.
  const getClearanceDeg = (
    { lat, lng }: LatLng,
    others: readonly LatLng[],
  ): number =>
    Math.sqrt(
      others.reduce(
        (minSquare, other) =>
          Math.min(
            minSquare,
            (other.lat - lat) ** 2 + ((other.lng - lng) * lngScale) ** 2,
          ),
        Infinity,
      ),
    );
  const labelPositions: LatLng[] = [];
  for (const samples of samplesByLine) {
    const otherSamples = [start].concat(
      ...samplesByLine.filter((other) => other !== samples),
    );
    const markedPositions = [start, ...labelPositions];
    labelPositions.push(
      greatest(
        samples,
        (sample) =>
          getClearanceDeg(sample, otherSamples) +
          LABEL_SEPARATION_WEIGHT * getClearanceDeg(sample, markedPositions),
      )!,
    );
  }
  return labelPositions;
}

/** Returns the markers of a route's start and landmark, and the dotted line to the start from a nearby `origin`. */
export function createStartScene(
  { startLat, startLng, landmarkName, waypoints }: Route,
  origin: LatLng | null,
  color: string,
): { lines: MapLine[]; markers: MapMarker[] } {
  const start = { lat: startLat, lng: startLng };
  const lines: MapLine[] = [];
  const markers: MapMarker[] = [
    {
      id: "start",
      kind: "start",
      position: start,
      accessibilityLabel: i18n.t("build.start.marker"),
    },
  ];
  if (landmarkName !== null && waypoints.length > 0)
    markers.push({
      id: "landmark",
      kind: "landmark",
      position: waypoints[0],
      label: landmarkName,
    });
  const distanceM = origin ? getDistanceM(origin, start) : 0;
  if (origin && distanceM > MIN_CONNECTOR_M && distanceM < MAX_CONNECTOR_M)
    lines.push({
      id: "connector",
      variant: "dotted",
      color,
      positions: [{ lat: origin.lat, lng: origin.lng }, start],
    });
  return { lines, markers };
}

export function createPositionMarkers(position: LatLng | null): MapMarker[] {
  return position
    ? [
        {
          id: "position",
          kind: "position",
          position: { lat: position.lat, lng: position.lng },
          accessibilityLabel: i18n.t("routes.position"),
        },
      ]
    : [];
}
