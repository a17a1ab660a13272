import type { LocationFix } from "@roundway/core/schemas/location-fix";

export interface LocationAccess {
  level: "undetermined" | "denied" | "whileUsing" | "always";
  /** False when the user grants only an approximate position. */
  isPrecise: boolean;
}

export type TrackingHandler = (fixes: LocationFix[]) => Promise<void>;

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  requestForegroundAccess(): Promise<void>;
  /** `null` where the platform reports no position in the background. */
  requestBackgroundAccess: (() => Promise<void>) | null;
  /** Reports positions while the app is in the foreground, until the result is called. Requires access. */
  watchPosition(listener: (fix: LocationFix) => void): () => void;
  /** Sets the receiver of tracked fixes. Call it once, while the entry point loads. */
  setTrackingHandler(handler: TrackingHandler): void;
  /** Starts the updates for a workout, which continue in the background on a phone. Requires access, and the foreground. */
  startTracking(): Promise<void>;
  /** Also stops updates that an earlier process started. */
  stopTracking(): Promise<void>;
}
