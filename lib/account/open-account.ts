import {
  openHealthController,
  type HealthController,
} from "@/lib/health/health-controller";
import { trackDeletedCopies } from "@/lib/history/delete-activity";
import { openLiveModule, type LiveModule } from "@/lib/live/live-module";
import { openMapData, type MapData } from "@/lib/map/open-map-data";
import {
  openNotificationController,
  type NotificationController,
} from "@/lib/notifications/notification-controller";
import type { Services } from "@/lib/platform/services";
import {
  loadRouteBuilder,
  type RouteBuilder,
} from "@/lib/route-builder/route-builder";
import { trackWorkoutCompletion } from "@/lib/schedule/track-completion";
import { connectWatch } from "@/lib/workout/watch-link";
import {
  openWorkoutModule,
  type WorkoutModule,
} from "@/lib/workout/workout-module";
import {
  COLLECTION_NAMES,
  loadCollections,
  type AccountData,
} from "./account-data";

/** An account's data, with the controllers that work on it outside React. */
export interface Account extends AccountData, WorkoutModule {
  health: HealthController;
  notifications: NotificationController;
  routeBuilder: RouteBuilder;
  map: MapData;
  live: LiveModule;
  /** True if erasing the account from this device would lose something. */
  hasLocalOnlyData(): Promise<boolean>;
  /** Stops every controller. An expired session does not close its account, so a recording continues. */
  closeAccount(): Promise<void>;
}

export async function openAccount(
  services: Services,
  data: AccountData,
): Promise<Account> {
  await data.coachSettings.ensureLoaded();
  const health = await openHealthController(services, data);
  const notifications = await openNotificationController(services, data);
  const routeBuilder = await loadRouteBuilder(data.keyValueStore);
  const requestSync = (): void => data.syncQueue.schedulePass(0);
  const map = openMapData(services, data);
  const { closeWorkoutModule, ...workoutModule } = await openWorkoutModule(
    services,
    data,
  );
  const { workout } = workoutModule;
  const live = await openLiveModule(services, data, workout);
  const disposers: (() => void | Promise<void>)[] = [
    services.subscribeToForeground(requestSync),
    services.subscribeToReconnect(requestSync),
    connectWatch(workoutModule, health, notifications),
    () => health.stopImporting(),
    () => notifications.stopReminding(),
    trackWorkoutCompletion(data),
    trackDeletedCopies(data),
    () => data.syncQueue.stopSyncing(),
    map.closeMapData,
    closeWorkoutModule,
    () => live.publisher.closePublisher(),
  ];

  return {
    ...data,
    health,
    notifications,
    routeBuilder,
    ...workoutModule,
    map,
    live,
    async hasLocalOnlyData() {
      await loadCollections(data);
      await workout.ensureRestored();
      return (
        workout.store.getState().state !== null ||
        data.syncQueue.hasUnsyncedEntries()
      );
    },
    async closeAccount() {
      // All start at once, so that a slow or failing one cannot keep the position recorded or shared.
      await Promise.allSettled(disposers.map(async (dispose) => dispose()));
      await Promise.all(
        COLLECTION_NAMES.map((name) => data[name].waitForWrites()),
      );
    },
  };
}
