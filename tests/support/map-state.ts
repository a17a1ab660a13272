import { MAP_COLORS } from "@/constants/map-colors";
import type { MapState } from "@/lib/map/map-bridge";
import { ORIGIN } from "./tile-packs";

export const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export const EMPTY_MAP_STATE: MapState = {
  settings: {
    colors: MAP_COLORS.light,
    creditText: "© OpenStreetMap",
    isInteractive: true,
    hasPressHandler: true,
  },
  viewport: { camera: { kind: "center", position: ORIGIN }, insets: NO_INSETS },
  lines: [],
  markers: [],
};
