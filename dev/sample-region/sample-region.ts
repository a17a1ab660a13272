import type { LatLng } from "@roundway/core/geo/coordinates";

export const SAMPLE_REGION_ID = "sample";
export const SAMPLE_TOWN_NAME = "Alderford";

/** The central crossroads. The town lies in the open Atlantic, where it overlaps no real region. */
export const SAMPLE_START: LatLng = { lat: 46.5, lng: -28.5 };

export const SAMPLE_LANDMARK_NAMES = {
  /** About 300 m from the start. */
  monument: "Founders' Column",
  /** Within 1 km. */
  park: "Queen's Park",
  /** Within 2.5 km. */
  lake: "Heron Lake",
  /** Within 2.5 km. */
  viewpoint: "Beacon Hill Lookout",
  /** About 20 km. */
  distant: "Ravenscar Castle",
} as const;
