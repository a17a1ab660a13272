import type { Activity } from "@roundway/core/schemas/activity";
import { formatDuration } from "@roundway/core/units/duration";
import {
  createQuantity,
  type Formatter,
  type Quantity,
} from "@/lib/i18n/formatter";

/** Returns distance, time and pace, or only the time for an activity without a distance. */
export function listKeyFigures(
  { type, distanceM, movingSec, avgSpeedMps }: Activity,
  { formatDistance, formatPaceOrSpeed }: Formatter,
): Quantity[] {
  const duration = createQuantity(formatDuration(movingSec));
  return distanceM > 0
    ? [
        formatDistance(distanceM),
        duration,
        formatPaceOrSpeed(type, avgSpeedMps),
      ]
    : [duration];
}
