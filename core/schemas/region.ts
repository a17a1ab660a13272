import type { Bounds, LatLng } from "../geo/coordinates";

/** An element of the `regions` array in the reply of `GET /regions`. */
export interface RegionSummary {
  id: string;
  name: string;
  /** The extent of the routable network. */
  bounds: Bounds;
  /** A position on the network from which loops can be built. */
  start: LatLng;
  /** Changes when the tile pack's bytes change. */
  tilePackVersion: string;
}
