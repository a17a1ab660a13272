import type { LocationFix } from "@roundway/core/schemas/location-fix";
import { SAMPLE_START } from "@/dev/sample-region/sample-region";

/** The state of the simulated phone, which the mocked native modules read and write. */
export const device = {
  /** Starts in the past, so that simulated workouts end before the server's present. */
  clockOffsetMs: -3_600_000,
  appStateListeners: new Set<(state: any) => void>(),
  keychain: new Map<string, string>(),
  grantedPermissions: new Set<string>(),
  contacts: [] as { fullName: string; emails: { address: string }[] }[],
  position: SAMPLE_START,
  isTracking: false,
  locationTask: null as ((body: object) => Promise<void>) | null,
  spokenTexts: [] as string[],
  sharedUris: [] as string[],
  /** The messages that the app posted to its map pages. */
  mapMessages: [] as { type: string; [name: string]: any }[],
};

export function toLocationObject(fix: LocationFix) {
  return {
    timestamp: fix.timeMs,
    coords: {
      latitude: fix.lat,
      longitude: fix.lng,
      accuracy: fix.accuracyM,
      altitude: fix.altM,
      speed: fix.speedMps ?? -1,
      heading: fix.headingDeg ?? -1,
    },
  };
}
