import type { Place } from "@roundway/core/schemas/place";

/** A landmark as a region stores it. Its `id` is the OSM element's, such as `w4711`; a street's starts with `s`. */
export interface PlaceRecord extends Place {
  /** The name, then its translations and variants, as `normalizeText` returns them. */
  searchNames: string[];
  /** From about 0 for a café to about 5 for a world-famous sight. */
  notability: number;
  /** The radius of a circle of the same area; 0 for a point. */
  radiusM: number;
  /** The outer ring of an area, as an encoded polyline. */
  outline?: string;
}
