export const MIN_TILE_ZOOM = 5;
export const MAX_TILE_ZOOM = 14;
/** A tile is drawn 512 points wide, so tile zoom `z` serves map zoom `z + 1`. */
export const TILE_ZOOM_OFFSET = 1;

export type AreaLayer =
  | "land"
  | "residential"
  | "farmland"
  | "industrial"
  | "campus"
  | "park"
  | "grass"
  | "wood"
  | "sand"
  | "rock"
  | "pitch"
  | "sea"
  | "water"
  | "plaza"
  | "building";

export type LineLayer =
  | "river"
  | "stream"
  | "runway"
  | "pier"
  | "rail"
  | "tunnel"
  | "motorway"
  | "ramp"
  | "primary"
  | "secondary"
  | "tertiary"
  | "street"
  | "pedestrian"
  | "service"
  | "track"
  | "cycleway"
  | "path"
  | "steps";

export type PointLayer =
  | "city"
  | "town"
  | "village"
  | "district"
  | "neighbourhood"
  | "parkName"
  | "waterName"
  | "peak"
  | "landmark"
  | "drinkingWater"
  | "toilets";

/** The name of a layer in a vector tile. */
export type TileLayer = AreaLayer | LineLayer | PointLayer | "hillshade";

export const MAX_SHADE_LEVEL = 24;

export interface TileFeatureProperties {
  name?: string;
  /** On points: the lowest map zoom that shows the point. */
  minZoom?: number;
  /**
   * On the hillshade feature, a line from the tile's south-east corner to its north-west corner:
   * Base64 of a square grid of signed bytes that extends one cell beyond each edge of the tile.
   * Levels run from `-MAX_SHADE_LEVEL` (shadow) to `MAX_SHADE_LEVEL` (light).
   */
  shade?: string;
}

/** The lowest map zoom at which the lines of a layer carry their names. */
export const LINE_LABEL_MIN_ZOOM: Partial<Record<LineLayer, number>> = {
  river: 12,
  primary: 13,
  secondary: 14,
  tertiary: 14,
  motorway: 14,
  street: 15,
  pedestrian: 15,
  cycleway: 15,
  track: 15,
  path: 16,
  steps: 16,
  stream: 16,
  service: 17,
};
