// The mocked replies have the shapes that each library's Swift or Kotlin source produces.
import { beforeEach, describe, expect, test, vi } from "vitest";
import { HealthAccessError } from "@/lib/platform/health-store";
import { healthConnectStore } from "@/lib/platform/native/health-connect";
import { healthKitStore } from "@/lib/platform/native/health-kit";
import { createNativeNotifications } from "@/lib/platform/native/notifications";

const { healthKit, healthConnect, expoNotifications } = vi.hoisted(() => ({
  healthKit: {
    WorkoutActivityType: {
      cycling: 13,
      hiking: 24,
      running: 37,
      walking: 52,
      handCycling: 74,
    },
    queryWorkoutSamplesWithAnchor: vi.fn(),
    queryQuantitySamples: vi.fn(),
  },
  healthConnect: {
    ExerciseType: {
      BIKING: 8,
      BIKING_STATIONARY: 9,
      HIKING: 37,
      RUNNING: 56,
      RUNNING_TREADMILL: 57,
      WALKING: 79,
    },
    ExerciseSegmentType: { PAUSE: 39 },
    SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
    initialize: async () => true,
    getSdkStatus: vi.fn(),
    requestPermission: vi.fn(),
    readRecord: vi.fn(),
    readRecords: vi.fn(),
    aggregateRecord: vi.fn(),
  },
  expoNotifications: {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationHandler: vi.fn(),
    setNotificationChannelAsync: vi.fn(),
    getPermissionsAsync: vi.fn(),
    scheduleNotificationAsync: vi.fn(),
    getLastNotificationResponse: vi.fn(),
    clearLastNotificationResponse: vi.fn(),
    addNotificationResponseReceivedListener: vi.fn(),
  },
}));
vi.mock("react-native", () => ({ Platform: { OS: "android", Version: 34 } }));
vi.mock("@kingstinct/react-native-healthkit", () => healthKit);
vi.mock("react-native-health-connect", () => healthConnect);
vi.mock("expo-notifications", () => expoNotifications);
beforeEach(() => void vi.resetAllMocks());

const START = "2026-06-10T07:00:00Z";
const END = "2026-06-10T07:30:00Z";
const [START_MS, END_MS] = [START, END].map(Date.parse);

describe("HealthKit", () => {
  const location = {
    date: new Date(START),
    latitude: 47,
    longitude: 8,
    altitude: 0,
    horizontalAccuracy: 4,
    verticalAccuracy: -1,
    speed: -1,
    course: -1,
  };
  const workout = {
    uuid: "A1",
    workoutActivityType: 37,
    startDate: new Date(START),
    endDate: new Date(END),
    duration: { unit: "s", quantity: 1700 },
    totalDistance: { unit: "meters", quantity: 5000 },
    metadata: {
      HKTimeZone: "America/St_Johns",
      HKElevationAscended: { unit: "m", quantity: 42 },
    },
    getWorkoutRoutes: async () => [
      { locations: [location, { ...location, horizontalAccuracy: -1 }] },
    ],
  };

  test("converts workouts, skips other sports and drops invalid location values", async () => {
    healthKit.queryWorkoutSamplesWithAnchor.mockResolvedValue({
      workouts: [
        workout,
        { ...workout, workoutActivityType: 46 },
        { ...workout, workoutActivityType: 24, metadata: {} },
      ],
      deletedSamples: [],
      newAnchor: "next",
    });
    const { workouts } = await healthKitStore.readWorkouts(0, null);
    expect(workouts).toMatchObject([
      {
        externalId: "A1",
        type: "run",
        startMs: START_MS,
        endMs: END_MS,
        utcOffsetMin: -150,
      },
      { type: "walk", utcOffsetMin: null },
    ]);
    expect(await workouts[0].readDetails()).toEqual({
      movingSec: 1700,
      distanceM: 5000,
      climbM: 42,
      kcal: 0,
      fixes: [
        {
          timeMs: START_MS,
          lat: 47,
          lng: 8,
          accuracyM: 4,
          altM: null,
          speedMps: null,
          headingDeg: null,
        },
      ],
    });
  });

  test("pages by anchor past a page of deletions", async () => {
    healthKit.queryWorkoutSamplesWithAnchor.mockImplementation(
      async ({ anchor }) => ({
        workouts: [],
        deletedSamples: anchor ? [] : [{ uuid: "D" }],
        newAnchor: "next",
      }),
    );
    expect((await healthKitStore.readWorkouts(0, null)).nextCursor).toBe(
      "next",
    );
    expect(
      (await healthKitStore.readWorkouts(0, "next")).nextCursor,
    ).toBeNull();
  });

  test("reads every heart rate in beats per minute, and names the source of the latest", async () => {
    healthKit.queryQuantitySamples.mockResolvedValue([
      {
        startDate: new Date(START),
        quantity: 151,
        sourceRevision: { source: { name: "Connect" } },
      },
    ]);
    expect(await healthKitStore.readHeartRates(START_MS, END_MS)).toEqual([
      { timeMs: START_MS, bpm: 151 },
    ]);
    expect(await healthKitStore.readLatestHeartRate(0)).toMatchObject({
      sourceName: "Connect",
    });
    expect(
      healthKit.queryQuantitySamples.mock.calls.map(([, options]) => options),
    ).toMatchObject([
      { unit: "count/min", limit: 0 },
      { unit: "count/min", limit: 1, ascending: false },
    ]);
  });
});

describe("Health Connect", () => {
  const permissionError = Object.assign(new Error("SecurityException"), {
    code: "PERMISSION_ERROR",
  });
  const session = {
    startTime: START,
    endTime: END,
    startZoneOffset: { id: "+02:00", totalSeconds: 7200 },
    title: null,
    exerciseType: 56,
    segments: [
      {
        startTime: "2026-06-10T07:10:00Z",
        endTime: "2026-06-10T07:12:00Z",
        segmentType: 39,
      },
    ],
    exerciseRoute: {
      type: "DATA",
      route: [
        {
          time: START,
          latitude: 47,
          longitude: 8,
          horizontalAccuracy: { inMeters: 6 },
          altitude: { inMeters: 0 },
        },
      ],
    },
    metadata: { id: "S1", dataOrigin: "com.example.watch" },
  };

  test("takes a session's totals from its own app, without needing the elevation permission", async () => {
    const withheldRoute = { type: "CONSENT_REQUIRED", route: [] };
    healthConnect.readRecords.mockResolvedValue({
      records: [
        session,
        { ...session, exerciseType: 83 },
        {
          ...session,
          exerciseType: 8,
          startZoneOffset: null,
          exerciseRoute: withheldRoute,
        },
      ],
      pageToken: "",
    });
    healthConnect.readRecord.mockResolvedValue(session);
    healthConnect.aggregateRecord.mockImplementation(
      async ({ recordType, dataOriginFilter }) => {
        if (recordType !== "Distance") throw permissionError;
        return {
          DISTANCE: {
            inMeters: dataOriginFilter[0] === "com.example.watch" ? 5000 : 9900,
          },
        };
      },
    );
    const { workouts, nextCursor } = await healthConnectStore.readWorkouts(
      0,
      "token",
    );
    expect(healthConnect.readRecords).toHaveBeenCalledWith(
      "ExerciseSession",
      expect.objectContaining({ pageToken: "token" }),
    );
    expect(nextCursor).toBeNull();
    expect(workouts).toMatchObject([
      { externalId: "S1", type: "run", utcOffsetMin: 120 },
      { type: "ride", utcOffsetMin: null },
    ]);
    expect(await workouts[0].readDetails()).toMatchObject({
      distanceM: 5000,
      climbM: 0,
      movingSec: 1680,
      fixes: [{ accuracyM: 6, altM: null }],
    });
    expect((await workouts[1].readDetails()).fixes).toEqual([]);
  });

  test("reads heart rates across pages, from a series that began earlier too", async () => {
    const pages = [
      ["2026-06-10T06:59:00Z", START],
      [END, "2026-06-10T07:31:00Z"],
    ];
    healthConnect.readRecords.mockImplementation(
      async (_, { pageToken, timeRangeFilter }) => {
        const times = pages[pageToken ? 1 : 0];
        const isMatch =
          Date.parse(times[0]) >= Date.parse(timeRangeFilter.startTime);
        return {
          records: isMatch
            ? [
                {
                  samples: times.map((time) => ({ time, beatsPerMinute: 140 })),
                },
              ]
            : [],
          pageToken: pageToken ? null : "next",
        };
      },
    );
    expect(
      (await healthConnectStore.readHeartRates(START_MS, END_MS)).map(
        ({ timeMs }) => timeMs,
      ),
    ).toEqual([START_MS, END_MS]);
  });

  test("reports an outdated provider, a refusal and withdrawn access", async () => {
    healthConnect.getSdkStatus.mockResolvedValue(2);
    expect(await healthConnectStore.isAvailable()).toBe(false);
    healthConnect.requestPermission.mockResolvedValue([
      { accessType: "read", recordType: "HeartRate" },
    ]);
    expect(await healthConnectStore.requestAccess()).toBe(false);
    expect(healthConnect.requestPermission.mock.calls[0][0]).toContainEqual({
      accessType: "read",
      recordType: "ReadHealthDataHistory",
    });
    healthConnect.readRecords.mockRejectedValue(permissionError);
    await expect(
      healthConnectStore.readWorkouts(0, null),
    ).rejects.toBeInstanceOf(HealthAccessError);
  });
});

describe("expo-notifications", () => {
  test("schedules a dated reminder on a channel that exists", async () => {
    await createNativeNotifications().scheduleReminder({
      id: "R1",
      timeMs: START_MS,
      title: "Run",
      body: "Today",
      date: "2026-06-10",
    });
    const [request] = expoNotifications.scheduleNotificationAsync.mock.calls[0];
    expect(request).toMatchObject({
      identifier: "R1",
      content: { title: "Run", data: { date: "2026-06-10" } },
      trigger: { type: "date", date: START_MS },
    });
    expect(
      expoNotifications.setNotificationChannelAsync.mock.calls.map(
        ([id]) => id,
      ),
    ).toContain(request.trigger.channelId);
  });

  test.each([
    [{ granted: true, canAskAgain: true }, "granted"],
    [{ granted: false, canAskAgain: true }, "undetermined"],
    [{ granted: false, canAskAgain: false }, "denied"],
  ])("%o is %s", async (permission, expectedAccess) => {
    expoNotifications.getPermissionsAsync.mockResolvedValue(permission);
    expect(await createNativeNotifications().getAccess()).toBe(expectedAccess);
  });

  test("reports the tap that launched the app, and no tap on a turn prompt", () => {
    const createResponse = (data: object) => ({
      notification: { request: { content: { data } } },
    });
    const listener = vi.fn();
    expoNotifications.getLastNotificationResponse.mockReturnValue(
      createResponse({ date: "2026-06-10" }),
    );
    createNativeNotifications().subscribeToReminderTaps(listener);
    expoNotifications.addNotificationResponseReceivedListener.mock.calls[0][0](
      createResponse({}),
    );
    expect(listener.mock.calls).toEqual([["2026-06-10"]]);
    expect(
      expoNotifications.clearLastNotificationResponse,
    ).toHaveBeenCalledOnce();
  });
});
