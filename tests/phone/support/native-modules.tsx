// Mocks the native modules that jest-expo leaves out, or whose results the app depends on.
import "react-native-gesture-handler/jestSetup";
import { randomUUID as mockRandomUuid } from "node:crypto";
import { jest } from "@jest/globals";
import mockAsyncStorage from "@react-native-async-storage/async-storage/jest/async-storage-mock";
import { AppState, NativeModules } from "react-native";
import mockSafeAreaContext from "react-native-safe-area-context/jest/mock";
import { device as mockDevice, toLocationObject } from "./device";
import { MockWebView } from "./mock-web-view";

const { fetch, WebSocket, database: mockDatabase } = globalThis.nodeServices;
Object.assign(globalThis, {
  fetch,
  WebSocket,
  navigator: { product: "ReactNative" },
});

for (const name of ["DatePicker", "TimePicker"])
  NativeModules[`RNC${name}`] = NativeModules[`RNCMaterial${name}`] = {};

AppState.currentState = "active";
AppState.addEventListener = (_, listener) => {
  mockDevice.appStateListeners.add(listener);
  return { remove: () => mockDevice.appStateListeners.delete(listener) };
};

const getSystemTimeMs = Date.now;
Date.now = () => getSystemTimeMs() + mockDevice.clockOffsetMs;

function mockPermission(name: string) {
  const getPermission = async () => ({
    granted: mockDevice.grantedPermissions.has(name),
    canAskAgain: true,
  });
  const requestPermission = () => {
    mockDevice.grantedPermissions.add(name);
    return getPermission();
  };
  return { getPermission, requestPermission };
}

async function mockWatchPosition(
  _: object,
  listener: (location: object) => void,
) {
  const reportPosition = () =>
    listener(
      toLocationObject({
        ...mockDevice.position,
        timeMs: Date.now(),
        accuracyM: 5,
        altM: null,
        speedMps: null,
        headingDeg: null,
      }),
    );
  queueMicrotask(reportPosition);
  const timer = setInterval(reportPosition, 1000);
  return { remove: () => clearInterval(timer) };
}

jest.mock("@react-native-async-storage/async-storage", () => mockAsyncStorage);
jest.mock("react-native-safe-area-context", () => mockSafeAreaContext);
jest.mock("react-native-webview", () => ({ WebView: MockWebView }));
jest.mock("react-native-passkeys", () => ({ isSupported: () => true }));
jest.mock("react-native-view-shot", () => ({
  captureRef: async () => btoa("PNG"),
}));
jest.mock("expo-crypto", () => ({ randomUUID: () => mockRandomUuid() }));
jest.mock("expo-network", () => ({
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock("expo-sharing", () => ({
  shareAsync: async (uri: string) => mockDevice.sharedUris.push(uri),
}));

jest.mock("expo", () => ({
  ...jest.requireActual<object>("expo"),
  isRunningInExpoGo: () => false,
}));

jest.mock("expo-constants", () => ({
  ...jest.requireActual<object>("expo-constants"),
  __esModule: true,
  default: {
    executionEnvironment: "bare",
    expoConfig: jest.requireActual<any>("@/app.config").default,
  },
}));

jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key: string) => mockDevice.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) =>
    mockDevice.keychain.set(key, value),
  deleteItemAsync: async (key: string) => mockDevice.keychain.delete(key),
}));

jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: async () =>
    jest
      .requireActual<any>("../../support/sql-connection")
      .createSqlConnection(mockDatabase),
}));

jest.mock("expo-task-manager", () => ({
  defineTask: (_: string, task: typeof mockDevice.locationTask) =>
    (mockDevice.locationTask = task),
}));

jest.mock("expo-location", () => {
  const foreground = mockPermission("foregroundLocation");
  const background = mockPermission("backgroundLocation");
  return {
    ...jest.requireActual<object>("expo-location"),
    getForegroundPermissionsAsync: foreground.getPermission,
    requestForegroundPermissionsAsync: foreground.requestPermission,
    getBackgroundPermissionsAsync: background.getPermission,
    requestBackgroundPermissionsAsync: background.requestPermission,
    hasServicesEnabledAsync: async () => true,
    watchPositionAsync: mockWatchPosition,
    startLocationUpdatesAsync: async () => (mockDevice.isTracking = true),
    stopLocationUpdatesAsync: async () => (mockDevice.isTracking = false),
    hasStartedLocationUpdatesAsync: async () => mockDevice.isTracking,
  };
});

jest.mock("expo-notifications", () => {
  const { getPermission, requestPermission } = mockPermission("notifications");
  Object.assign(globalThis.expo.modules, {
    ExpoNotificationChannelManager: {
      setNotificationChannelAsync: async () => null,
    },
    ExpoNotificationChannelGroupManager: {},
  });
  return {
    ...jest.requireActual<object>("expo-notifications"),
    getPermissionsAsync: getPermission,
    requestPermissionsAsync: requestPermission,
    getAllScheduledNotificationsAsync: async () => [],
    getLastNotificationResponse: () => null,
  };
});

jest.mock("expo-contacts", () => {
  const { getPermission, requestPermission } = mockPermission("contacts");
  return {
    ContactField: {},
    Contact: { getAllDetails: async () => mockDevice.contacts },
    getPermissionsAsync: getPermission,
    requestPermissionsAsync: requestPermission,
  };
});

jest.mock("expo-speech", () => ({
  speak(text: string, { onDone }: { onDone(): void }) {
    mockDevice.spokenTexts.push(text);
    onDone();
  },
  stop: async () => {},
}));

jest.mock("expo-audio", () => ({
  setAudioModeAsync: async () => {},
  setIsAudioActiveAsync: async () => {},
  createAudioPlayer: () => ({
    seekTo: async () => {},
    play() {},
    pause() {},
    addListener(_: string, listener: (status: object) => void) {
      void Promise.resolve({ currentTime: 1 }).then(listener);
      return { remove() {} };
    },
  }),
}));

// Their adapters have tests of their own, in tests/workout and tests/training.
jest.mock("expo-speech-recognition", () => ({}));
jest.mock("@kingstinct/react-native-healthkit", () => ({
  WorkoutActivityType: {},
}));
jest.mock("react-native-health-connect", () => ({ ExerciseType: {} }));
