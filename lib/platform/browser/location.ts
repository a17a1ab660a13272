import type {
  LocationAccess,
  LocationService,
  TrackingHandler,
} from "../location";

const ACCESS_LEVELS: Record<PermissionState, LocationAccess["level"]> = {
  prompt: "undetermined",
  denied: "denied",
  granted: "whileUsing",
};

/** A browser can keep reporting `prompt` after an answer that lasts only for this visit. */
let promptAnswer: PermissionState = "prompt";
let trackingHandler: TrackingHandler | null = null;
let stopTrackingWatch: (() => void) | null = null;

export const browserLocation: LocationService = {
  async getAccess() {
    const { state } = await navigator.permissions.query({
      name: "geolocation",
    });
    return {
      level: ACCESS_LEVELS[state === "prompt" ? promptAnswer : state],
      isPrecise: true,
    };
  },
  async requestForegroundAccess() {
    promptAnswer = await new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve("granted"),
        (error) =>
          resolve(
            error.code === error.PERMISSION_DENIED ? "denied" : "granted",
          ),
      ),
    );
  },
  requestBackgroundAccess: null,
  watchPosition(listener) {
    const watchId = navigator.geolocation.watchPosition(
      ({ coords, timestamp }) =>
        listener({
          lat: coords.latitude,
          lng: coords.longitude,
          timeMs: timestamp,
          accuracyM: coords.accuracy,
          altM: coords.altitude,
          speedMps: coords.speed,
          headingDeg: Number.isFinite(coords.heading) ? coords.heading : null,
        }),
      null,
      { enableHighAccuracy: true },
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
  setTrackingHandler(handler) {
    trackingHandler = handler;
  },
  async startTracking() {
    if ((await browserLocation.getAccess()).level === "denied")
      throw new Error("startTracking requires the geolocation permission");
    stopTrackingWatch ??= browserLocation.watchPosition(
      (fix) => void trackingHandler?.([fix]),
    );
  },
  async stopTracking() {
    stopTrackingWatch?.();
    stopTrackingWatch = null;
  },
};
