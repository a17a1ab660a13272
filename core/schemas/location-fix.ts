import type { LatLng } from "../geo/coordinates";

/** One position report. A value that the device does not know is `null`. */
export interface LocationFix extends LatLng {
  /** The time of the measurement, in milliseconds since the Unix epoch. */
  timeMs: number;
  accuracyM: number;
  altM: number | null;
  speedMps: number | null;
  headingDeg: number | null;
}
