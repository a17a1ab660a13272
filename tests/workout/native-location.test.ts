// The mocks follow expo-location's LocationModule.kt, LocationTaskConsumer.kt and EXLocationTaskConsumer.m.
import { beforeEach, expect, test, vi } from "vitest";
import { nativeLocation } from "@/lib/platform/native/location";

const phone = vi.hoisted(() => ({
  platform: { OS: "android", Version: 34 },
  isLocationEnabled: true,
  acceptsLocationDialog: true,
  requestedPermissions: [] as string[],
  executors: new Map(),
  registeredTasks: new Map(),
}));

vi.mock("react-native", () => ({
  Platform: phone.platform,
  PermissionsAndroid: {
    async request(permission: string) {
      phone.requestedPermissions.push(permission);
      return "denied";
    },
  },
}));
vi.mock("expo-task-manager", () => ({
  defineTask: (name, executor) => phone.executors.set(name, executor),
}));
vi.mock("expo-location", () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  hasServicesEnabledAsync: async () => phone.isLocationEnabled,
  async enableNetworkProviderAsync() {
    if (!phone.acceptsLocationDialog)
      throw new Error("unsatisfied device settings");
  },
  startLocationUpdatesAsync: async (name, options) =>
    phone.registeredTasks.set(name, options),
  hasStartedLocationUpdatesAsync: async (name) =>
    phone.registeredTasks.has(name),
  async stopLocationUpdatesAsync(name) {
    if (!phone.registeredTasks.delete(name))
      throw new Error(`Task ${name} not found`);
  },
}));

beforeEach(() => {
  phone.platform.OS = "android";
  phone.isLocationEnabled = true;
  phone.requestedPermissions = [];
  phone.registeredTasks.clear();
});

test("starts a foreground service on Android, also when its notification is declined", async () => {
  await nativeLocation.startTracking();
  expect(phone.requestedPermissions).toEqual([
    "android.permission.POST_NOTIFICATIONS",
  ]);
  expect([...phone.registeredTasks.values()]).toMatchObject([
    {
      timeInterval: 1000,
      foregroundService: {
        notificationBody: expect.stringContaining("battery"),
        killServiceOnDestroy: false,
      },
    },
  ]);
});

test("overrides the iOS defaults that pause or thin the updates", async () => {
  phone.platform.OS = "ios";
  await nativeLocation.startTracking();
  expect(phone.requestedPermissions).toEqual([]);
  expect([...phone.registeredTasks.values()]).toMatchObject([
    {
      pausesUpdatesAutomatically: false,
      distanceInterval: 0,
      accuracy: 6,
      activityType: 3,
    },
  ]);
});

test("refuses to start while Android's location stays switched off", async () => {
  phone.isLocationEnabled = false;
  phone.acceptsLocationDialog = false;
  await expect(nativeLocation.startTracking()).rejects.toThrow("settings");
  expect(phone.registeredTasks.size).toBe(0);
});

test("stops the task, and tolerates a second stop", async () => {
  await nativeLocation.startTracking();
  await nativeLocation.stopTracking();
  await nativeLocation.stopTracking();
  expect(phone.registeredTasks.size).toBe(0);
});

test("converts a batch, and keeps the task running until the handler has finished", async () => {
  vi.spyOn(console, "warn").mockImplementation(() => {});
  const batches: unknown[] = [];
  nativeLocation.setTrackingHandler(async (fixes) => {
    await new Promise(setImmediate);
    batches.push(fixes);
  });
  await nativeLocation.startTracking();
  const [taskName] = phone.registeredTasks.keys();
  const executeTask = phone.executors.get(taskName);
  const coords = {
    latitude: 1,
    longitude: 2,
    accuracy: 5,
    altitude: 30,
    speed: -1,
    heading: -1,
  };

  await executeTask({
    data: null,
    error: { code: 0, message: "location unknown" },
  });
  await executeTask({
    data: {
      locations: [1000.4, 2000].map((timestamp) => ({ coords, timestamp })),
    },
    error: null,
  });
  const expectedFix = {
    lat: 1,
    lng: 2,
    accuracyM: 5,
    altM: 30,
    speedMps: null,
    headingDeg: null,
  };
  expect(batches).toEqual([
    [1000, 2000].map((timeMs) => ({ ...expectedFix, timeMs })),
  ]);
});
