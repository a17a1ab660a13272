import type { LocationFix } from "@roundway/core/schemas/location-fix";
import * as Location from "expo-location";
import type { LocationService } from "../location";

/** iOS reports an unknown speed or heading as a negative value. */
function nullifyNegative(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function toFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    timeMs: Math.round(timestamp),
    accuracyM: nullifyNegative(coords.accuracy) ?? Number.MAX_SAFE_INTEGER,
    altM: coords.altitude,
    speedMps: nullifyNegative(coords.speed),
    headingDeg: nullifyNegative(coords.heading),
  };
}

export const nativeLocation: LocationService = {
  async getAccess() {
    const foreground = await Location.getForegroundPermissionsAsync();
    if (!foreground.granted) {
      return {
        level: foreground.canAskAgain ? "undetermined" : "denied",
        isPrecise: false,
      };
    }
    const background = await Location.getBackgroundPermissionsAsync();
    return {
      level: background.granted ? "always" : "whileUsing",
      isPrecise:
        foreground.android?.accuracy !== "coarse" &&
        foreground.ios?.accuracy !== "reduced",
    };
  },
  async requestForegroundAccess() {
    await Location.requestForegroundPermissionsAsync();
  },
  async requestBackgroundAccess() {
    await Location.requestBackgroundPermissionsAsync();
  },
  watchPosition(listener) {
    const subscription = Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        timeInterval: 1000,
        distanceInterval: 0,
      },
      (location) => listener(toFix(location)),
    ).catch(console.warn);
    return () => void subscription.then((active) => active?.remove());
  },
};
