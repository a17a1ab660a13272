import { getBearingDeg, getDistanceM } from "@roundway/core/geo/coordinates";
import {
  getPositionAt,
  type MeasuredLine,
} from "@roundway/core/geo/measured-line";
import { getMetersPerPoint } from "@roundway/core/tiles/tile-grid";
import { METERS_PER_DISTANCE_UNIT } from "@roundway/core/units/conversion";
import * as L from "leaflet";
import type { LineStyle } from "@/lib/map/map-messages";

const ARROW_SPACING = 60;
const ARROW_LENGTH = 8;
/** An arrow is left out where the line bends so much that its chord is shorter than this share. */
const MIN_ARROW_STRAIGHTNESS = 0.95;
const MIN_DISTANCE_MARKER_SPACING = 72;
const DISTANCE_MARKER_INTERVALS = [1, 2, 5, 10, 20, 50];
/** No distance marker stands this close to the line's end, where the finish marker is. */
const END_CLEARANCE = 24;

/** The direction arrows and distance markers of one line, for the part of it that is near the view. */
export class LineDecorations {
  private markers = new Map<string, L.Marker>();

  constructor(private readonly map: L.Map) {}

  update(line: MeasuredLine, style: LineStyle): void {
    const { map, markers: previousMarkers } = this;
    const bounds = map.getBounds().pad(0.3);
    const metersPerPoint = getMetersPerPoint(
      line.positions[0].lat,
      map.getZoom(),
    );
    this.markers = new Map();
    const addMarker = (
      className: string,
      distanceM: number,
      fillElement: (element: HTMLElement) => void,
    ): void => {
      const position = getPositionAt(line, distanceM);
      if (
        distanceM < (style.passedDistanceM ?? 0) ||
        !bounds.contains(position)
      )
        return;
      const key = `${className}/${distanceM}`;
      let marker = previousMarkers.get(key);
      previousMarkers.delete(key);
      if (!marker) {
        const html = L.DomUtil.create("div", className);
        html.ariaHidden = "true";
        html.style.setProperty("--color", style.color);
        fillElement(html);
        marker = L.marker(position, {
          icon: L.divIcon({ html, className: "marker", iconSize: [24, 24] }),
          // This pane lies between the lines and the app's markers.
          pane: "shadowPane",
          zIndexOffset: className === "arrow" ? 0 : 1000,
          interactive: false,
          keyboard: false,
        }).addTo(map);
      }
      this.markers.set(key, marker);
    };

    if (style.hasArrows) {
      const spacingM = ARROW_SPACING * metersPerPoint;
      const lengthM = ARROW_LENGTH * metersPerPoint;
      for (
        let distanceM = spacingM / 2;
        distanceM < line.lengthM;
        distanceM += spacingM
      ) {
        const tail = getPositionAt(line, distanceM - lengthM / 2);
        const head = getPositionAt(line, distanceM + lengthM / 2);
        if (getDistanceM(tail, head) < lengthM * MIN_ARROW_STRAIGHTNESS)
          continue;
        addMarker("arrow", distanceM, (element) => {
          element.style.transform = `rotate(${getBearingDeg(tail, head)}deg)`;
        });
      }
    }
    if (style.distanceMarkerUnits) {
      const unitM = METERS_PER_DISTANCE_UNIT[style.distanceMarkerUnits];
      const interval =
        DISTANCE_MARKER_INTERVALS.find(
          (count) =>
            count * unitM >= MIN_DISTANCE_MARKER_SPACING * metersPerPoint,
        ) ?? Infinity;
      const endM = line.lengthM - END_CLEARANCE * metersPerPoint;
      for (let count = interval; count * unitM < endM; count += interval) {
        addMarker("distance-marker", count * unitM, (element) => {
          element.textContent = String(count);
        });
      }
    }
    for (const marker of previousMarkers.values()) marker.remove();
  }

  clear(): void {
    for (const marker of this.markers.values()) marker.remove();
    this.markers.clear();
  }
}
