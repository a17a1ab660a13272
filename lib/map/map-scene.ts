import type { Bounds, LatLng } from "@roundway/core/geo/coordinates";
import type { Units } from "@roundway/core/schemas/user";

export interface MapLine {
  id: string;
  /** An array that extends the previous one is sent as its new positions only. */
  positions: readonly LatLng[];
  color: string;
  /** `selected` is wide, has a casing and lies on top. Defaults to `normal`. */
  variant?: "normal" | "selected" | "dimmed" | "dotted";
  hasArrows?: boolean;
  /** Marks whole kilometres or miles along the line. */
  distanceMarkerUnits?: Units;
  /** Dims the line from its start up to this distance. */
  passedDistanceM?: number;
}

interface MarkerBase {
  id: string;
  position: LatLng;
  accessibilityLabel?: string;
}

export type MapMarker = MarkerBase &
  (
    | { kind: "position"; headingDeg?: number | null }
    | { kind: "start" }
    | { kind: "finish" }
    | { kind: "option"; number: number; color: string; isSelected?: boolean }
    | { kind: "snapPoint"; number: number; hasError?: boolean }
    | { kind: "landmark"; label: string }
    | { kind: "cursor"; color?: string }
    | { kind: "athlete"; label: string; isStale?: boolean }
  );

/** A camera is applied when its value changes. A new `requestId` applies the same camera again. */
export type MapCamera = { requestId?: number } & (
  | { kind: "fit"; bounds: Bounds }
  | { kind: "center"; position: LatLng; zoom?: number }
  | { kind: "follow"; position: LatLng; zoom?: number }
);

/** The width of each edge that other views cover, in points. */
export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapEventHandlers {
  onPress?(position: LatLng): void;
  onLongPress?(position: LatLng): void;
  onLinePress?(lineId: string): void;
  onMarkerPress?(markerId: string): void;
  onMarkerDragEnd?(markerId: string, position: LatLng): void;
  /** Reports a drag of the map, which suspends a `follow` camera until its `requestId` changes. */
  onUserPan?(): void;
}
