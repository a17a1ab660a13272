import type { LatLng } from "@roundway/core/geo/coordinates";
import type { TileAddress } from "@roundway/core/tiles/tile-grid";
import type { MapColors } from "@/constants/map-colors";
import type { MapCamera, MapInsets, MapLine, MapMarker } from "./map-scene";

export interface MapSettings {
  colors: MapColors;
  creditText: string;
  isInteractive: boolean;
  /** A map whose taps have a meaning does not zoom on a double tap. */
  hasPressHandler: boolean;
}

export interface MapViewport {
  camera: MapCamera | null;
  insets: MapInsets;
}

export type LineStyle = Omit<MapLine, "positions">;

/** A line's positions are its first `keptCount` previous positions, then `addedPolyline`. */
export interface LineUpdate {
  style: LineStyle;
  keptCount: number;
  addedPolyline: string;
}

/** A message from the app to the map page. */
export type HostMessage =
  | { type: "settings"; settings: MapSettings }
  | { type: "viewport"; viewport: MapViewport }
  | { type: "markers"; markers: readonly MapMarker[] }
  | { type: "lines"; lines: LineUpdate[] }
  /** `parts` has one gzip-compressed tile per region in Base64, or is `null` if loading failed. */
  | { type: "tile"; requestId: number; parts: string[] | null }
  | { type: "reloadTiles" };

export type MapEvent =
  | { type: "press"; position: LatLng; lineId?: string }
  | { type: "longPress"; position: LatLng }
  | { type: "markerPress"; markerId: string }
  | { type: "markerDragEnd"; markerId: string; position: LatLng }
  | { type: "userPan" }
  | { type: "creditPress" };

/** A message from the map page to the app. */
export type PageMessage =
  | MapEvent
  | { type: "ready" }
  | { type: "requestTile"; requestId: number; address: TileAddress };
