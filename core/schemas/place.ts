import type { LatLng } from "../geo/coordinates";

export const MAX_PLACE_QUERY_LENGTH = 100;

export const PLACE_KINDS = [
  "park",
  "forest",
  "water",
  "beach",
  "peak",
  "viewpoint",
  "monument",
  "museum",
  "attraction",
  "worship",
  "bridge",
  "square",
  "sports",
  "education",
  "station",
  "district",
  "street",
  "food",
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

/** An element of the `places` array in the reply of `GET /places`. */
export interface Place extends LatLng {
  id: string;
  name: string;
  kind: PlaceKind;
}
