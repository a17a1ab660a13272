import {
  getLngScale,
  type LatLng,
  METERS_PER_DEGREE,
} from "@roundway/core/geo/coordinates";

/** An equirectangular projection to metres east (x) and north (y) of `origin`. */
export class Projection {
  private readonly metersPerLngDegree: number;

  constructor(readonly origin: LatLng) {
    this.metersPerLngDegree = METERS_PER_DEGREE * getLngScale(origin.lat);
  }

  getX(lng: number): number {
    return (lng - this.origin.lng) * this.metersPerLngDegree;
  }

  getY(lat: number): number {
    return (lat - this.origin.lat) * METERS_PER_DEGREE;
  }

  /** Projects interleaved longitudes and latitudes to interleaved x and y. */
  projectCoordinates(coordinates: ArrayLike<number>): Float64Array {
    const points = new Float64Array(coordinates.length);
    for (let index = 0; index < points.length; index += 2) {
      points[index] = this.getX(coordinates[index]);
      points[index + 1] = this.getY(coordinates[index + 1]);
    }
    return points;
  }

  projectPositions(positions: readonly LatLng[]): Float64Array {
    const points = new Float64Array(2 * positions.length);
    for (let index = 0; index < positions.length; index++) {
      points[2 * index] = this.getX(positions[index].lng);
      points[2 * index + 1] = this.getY(positions[index].lat);
    }
    return points;
  }
}
