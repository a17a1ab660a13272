import type { Clock } from "@/lib/platform/services";

/** Follows `deviceClock`, but continues from its latest reading when that clock is set back. */
export class MonotonicClock implements Clock {
  private offsetMs = 0;

  constructor(
    private readonly deviceClock: Clock,
    private latestTimeMs = -Infinity,
  ) {}

  getTimeMs(): number {
    const deviceTimeMs = this.deviceClock.getTimeMs();
    this.offsetMs = Math.max(this.offsetMs, this.latestTimeMs - deviceTimeMs);
    this.latestTimeMs = deviceTimeMs + this.offsetMs;
    return this.latestTimeMs;
  }

  /** Converts the time of `sample` from the device's clock to this one. */
  convertSample<Sample extends { timeMs: number }>(sample: Sample): Sample {
    // A reading updates `offsetMs`.
    this.getTimeMs();
    return { ...sample, timeMs: sample.timeMs + this.offsetMs };
  }
}
