import type { AreaLayer, LineLayer } from "@roundway/core/tiles/tile-schema";
import {
  exp,
  linear,
  LineSymbolizer,
  PolygonSymbolizer,
  type PaintRule,
} from "protomaps-leaflet";
import type { MapColors } from "@/constants/map-colors";
import { createHillshadeSymbolizer } from "./hillshade";

/** What a set of rules is made for. */
export interface StyleContext {
  colors: MapColors;
  /** The map's zoom, which can be fractional. */
  zoom: number;
  /** The factor by which Leaflet magnifies tiles at `zoom`. Sizes on screen are divided by it. */
  scale: number;
}

const LAND_COVER_LAYERS: AreaLayer[] = [
  "land",
  "farmland",
  "residential",
  "industrial",
  "campus",
  "park",
  "grass",
  "wood",
  "sand",
  "rock",
  "pitch",
];

/** Line widths in points at the zooms of `WIDTH_ZOOMS`. */
const WIDTH_ZOOMS = [8, 11, 13, 15, 17, 19];
const LINE_WIDTHS: Record<LineLayer, number[]> = {
  motorway: [0.8, 1.5, 2.6, 5, 12, 34],
  primary: [0.5, 1.1, 2.3, 5.2, 12, 34],
  secondary: [0, 0.7, 1.8, 4.6, 11, 30],
  tertiary: [0, 0.5, 1.4, 3.8, 10, 28],
  ramp: [0, 0, 1, 2.4, 6, 18],
  street: [0, 0, 0.7, 2.8, 8, 24],
  pedestrian: [0, 0, 0.6, 2, 5.5, 16],
  service: [0, 0, 0, 1.3, 3.6, 11],
  tunnel: [0, 0.8, 1.2, 2.4, 5, 12],
  rail: [0, 0.5, 0.7, 1, 1.4, 2.4],
  runway: [0, 1.5, 4, 14, 50, 200],
  pier: [0, 0, 0, 1, 3, 10],
  river: [0.6, 1, 1.8, 3, 6, 14],
  stream: [0, 0, 0.6, 1, 1.8, 4],
  track: [0, 0, 0.5, 1, 1.6, 2.6],
  cycleway: [0, 0, 0.6, 1.1, 1.8, 3],
  path: [0, 0, 0.5, 0.9, 1.4, 2.4],
  steps: [0, 0, 0.8, 2, 3.6, 7],
};

const getStreetCasingWidth = linear([
  [13, 0.6],
  [17, 1.5],
]);
/** Dashed lines and buildings fade in, since at low zooms they would outweigh the streets. */
const getDetailOpacity = linear([
  [13.5, 0.45],
  [16, 1],
]);
const BUILDING_MIN_ZOOM = 15;
const BUILDING_OUTLINE_MIN_ZOOM = 16.5;

/** Returns the rules that draw areas and lines, from the bottom up. */
export function createPaintRules({
  colors,
  zoom,
  scale,
}: StyleContext): PaintRule[] {
  const createFill = (layer: AreaLayer, outline?: string): PaintRule => ({
    dataLayer: layer,
    symbolizer: new PolygonSymbolizer({
      fill: colors.areas[layer],
      opacity: layer === "building" ? getDetailOpacity(zoom) : 1,
      stroke: outline,
      width: outline ? 0.5 / scale : 0,
    }),
  });
  const createStroke = (
    layer: LineLayer,
    color: string,
    { extraWidth = 0, dash }: { extraWidth?: number; dash?: number[] } = {},
  ): PaintRule => {
    const stops = WIDTH_ZOOMS.map((z, index) => [z, LINE_WIDTHS[layer][index]]);
    return {
      dataLayer: layer,
      symbolizer: new LineSymbolizer({
        color,
        width: (exp(1.5, stops)(zoom) + extraWidth) / scale,
        opacity: dash ? getDetailOpacity(zoom) : 1,
        dash: dash?.map((length) => length / scale),
        lineCap: dash || layer === "runway" ? "butt" : "round",
        lineJoin: "round",
      }),
    };
  };
  const casing = { extraWidth: 1.3 };
  const streetCasing = { extraWidth: getStreetCasingWidth(zoom) };
  const buildingOutline =
    zoom < BUILDING_OUTLINE_MIN_ZOOM ? undefined : colors.buildingOutline;
  const streets: LineLayer[] = ["service", "pedestrian", "street"];
  const majorRoads: LineLayer[] = ["tertiary", "secondary", "primary"];

  return [
    ...LAND_COVER_LAYERS.map((layer) => createFill(layer)),
    {
      dataLayer: "hillshade",
      symbolizer: createHillshadeSymbolizer(colors, zoom),
    },
    createStroke("stream", colors.areas.water),
    createStroke("river", colors.areas.water),
    createFill("sea"),
    createFill("water"),
    createFill("plaza"),
    createStroke("pier", colors.areas.plaza),
    createStroke("runway", colors.tunnel),
    ...(zoom < BUILDING_MIN_ZOOM
      ? []
      : [createFill("building", buildingOutline)]),
    createStroke("tunnel", colors.tunnel, { dash: [5, 3] }),
    createStroke("rail", colors.rail),
    createStroke("track", colors.track, { dash: [5, 2] }),
    createStroke("path", colors.path, { dash: [2.5, 1.8] }),
    createStroke("steps", colors.path, { dash: [1, 1.4] }),
    createStroke("cycleway", colors.cycleway),
    ...streets.map((layer) =>
      createStroke(layer, colors.streetCasing, streetCasing),
    ),
    ...majorRoads.map((layer) =>
      createStroke(layer, colors.majorRoadCasing, casing),
    ),
    createStroke("ramp", colors.motorwayCasing, casing),
    ...streets.map((layer) => createStroke(layer, colors.street)),
    createStroke("ramp", colors.motorway),
    ...majorRoads.map((layer) => createStroke(layer, colors.majorRoad)),
    createStroke("motorway", colors.motorwayCasing, casing),
    createStroke("motorway", colors.motorway),
  ];
}
