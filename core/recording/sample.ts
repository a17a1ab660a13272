import type { LocationFix } from "../schemas/location-fix";

/** The route's elevation data at a fix that lies on the route. */
export interface RouteElevation {
  altM: number;
  /** The climb of all route sections followed so far. Only differences are meaningful. */
  climbM: number;
}

/** The recorder's input. */
export interface Sample {
  fix: LocationFix;
  routeElevation: RouteElevation | null;
}
