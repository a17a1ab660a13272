import { getElevationAt } from "@roundway/core/elevation/profile";
import { offsetPosition, type LatLng } from "@roundway/core/geo/coordinates";
import {
  getBearingAt,
  getPositionAt,
  measureLine,
  type MeasuredLine,
} from "@roundway/core/geo/measured-line";
import { clamp } from "@roundway/core/math/numbers";
import type { LocationFix } from "@roundway/core/schemas/location-fix";
import { createGpsNoise, type GpsNoiseOptions } from "./gps-noise";

const ACCURACY_M = 5;

interface MovementOptions extends Partial<GpsNoiseOptions> {
  positions: readonly LatLng[];
  startTimeMs: number;
  speedMps: number;
  /** A route's elevation samples along `positions`. Without them, fixes have no altitude. */
  elevations?: readonly number[];
}

/** Moves along a line and reports one fix per second. The same options give the same fixes. */
export class MovementSimulator {
  /** 0 stands still, and a negative value moves backwards. */
  speedMps: number;
  /** The displacement to the right of the line; negative is left. */
  lateralOffsetM = 0;
  hasSignal = true;
  /** The true distance along the line. */
  distanceM = 0;
  timeMs: number;

  private readonly line: MeasuredLine;
  private readonly elevations: readonly number[] | undefined;
  private readonly addNoise: (fix: LocationFix) => LocationFix;
  private pendingSec = 0;

  constructor({
    positions,
    startTimeMs,
    speedMps,
    elevations,
    seed = 1,
    noiseM = 0,
    correlationSec,
  }: MovementOptions) {
    this.line = measureLine(positions);
    this.timeMs = startTimeMs;
    this.speedMps = speedMps;
    this.elevations = elevations;
    this.addNoise = createGpsNoise({ seed, noiseM, correlationSec });
  }

  get isAtEnd(): boolean {
    return this.distanceM >= this.line.lengthM;
  }

  getFix(): LocationFix {
    const { line, distanceM } = this;
    const bearingDeg = getBearingAt(line, distanceM);
    const speedMps = this.isAtEnd ? 0 : Math.abs(this.speedMps);
    return this.addNoise({
      ...offsetPosition(
        getPositionAt(line, distanceM),
        bearingDeg + 90,
        this.lateralOffsetM,
      ),
      timeMs: this.timeMs,
      accuracyM: ACCURACY_M,
      altM: this.elevations
        ? getElevationAt(this.elevations, line.lengthM, distanceM)
        : null,
      speedMps,
      headingDeg:
        speedMps > 0
          ? (bearingDeg + (this.speedMps < 0 ? 180 : 0)) % 360
          : null,
    });
  }

  /** Advances in whole seconds, carrying a fraction over to the next call, and returns the fixes. */
  advance(durationSec: number): LocationFix[] {
    const fixes: LocationFix[] = [];
    for (
      this.pendingSec += durationSec;
      this.pendingSec >= 1;
      this.pendingSec--
    ) {
      this.timeMs += 1000;
      this.distanceM = clamp(
        this.distanceM + this.speedMps,
        0,
        this.line.lengthM,
      );
      if (this.hasSignal) fixes.push(this.getFix());
    }
    return fixes;
  }
}
