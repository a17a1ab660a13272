import type { LatLng } from "@roundway/core/geo/coordinates";
import type { LocationService } from "@/lib/platform/location";

const POSITION_TIMEOUT_MS = 15_000;

export class NoPositionError extends Error {}

/** Resolves to the next position. Requires location access. */
export async function waitForPosition(
  location: Pick<LocationService, "watchPosition">,
): Promise<LatLng> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopWatching: (() => void) | undefined;
  try {
    return await new Promise<LatLng>((resolve, reject) => {
      timer = setTimeout(
        () =>
          reject(
            new NoPositionError(`No fix within ${POSITION_TIMEOUT_MS} ms`),
          ),
        POSITION_TIMEOUT_MS,
      );
      stopWatching = location.watchPosition(resolve);
    });
  } finally {
    clearTimeout(timer);
    stopWatching?.();
  }
}
