import type { LocationFix } from "@roundway/core/schemas/location-fix";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { PermissionsAndroid, Platform } from "react-native";
import { LIGHT_PALETTE } from "@/constants/palette";
import { i18n } from "@/lib/i18n/i18n";
import type { LocationService } from "../location";

const TRACKING_TASK_NAME = "workout-tracking";
/** From this API level, Android hides a foreground service's notification without the permission. */
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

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
  setTrackingHandler(handler) {
    defineTask<{ locations: Location.LocationObject[] }>(
      TRACKING_TASK_NAME,
      async ({ data, error }) => {
        // iOS reports a temporary loss of position as an error, and the updates continue.
        if (error) console.warn(error.message);
        else await handler(data.locations.map(toFix));
      },
    );
  },
  async startTracking() {
    if (Platform.OS === "android") {
      // With location switched off, Android registers the task and never reports a fix.
      if (!(await Location.hasServicesEnabledAsync()))
        await Location.enableNetworkProviderAsync();
      if (Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL)
        await PermissionsAndroid.request(
          "android.permission.POST_NOTIFICATIONS",
        );
    }
    await Location.startLocationUpdatesAsync(TRACKING_TASK_NAME, {
      accuracy: Location.Accuracy.BestForNavigation,
      activityType: Location.ActivityType.Fitness,
      timeInterval: 1000,
      distanceInterval: 0,
      // The native iOS default is true, which ends the updates at a long stop.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      // A foreground service needs only the "while using" permission.
      foregroundService: {
        notificationTitle: i18n.t("workout.notification.title"),
        notificationBody: i18n.t("workout.notification.body"),
        notificationColor: LIGHT_PALETTE.accent,
        killServiceOnDestroy: false,
      },
    });
  },
  async stopTracking() {
    // Stopping a task that is not registered rejects.
    if (await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK_NAME))
      await Location.stopLocationUpdatesAsync(TRACKING_TASK_NAME);
  },
};
