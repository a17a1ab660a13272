export interface ElevationModel {
  /** Returns the ground elevation on and near the network that the model was loaded for, and `NaN` far from it. */
  getElevationM(lat: number, lng: number): number;
}

/** A `surface` model includes buildings and trees; a `terrain` model is bare earth. */
export const DEM_TYPES = ["surface", "terrain"] as const;
export type DemType = (typeof DEM_TYPES)[number];
