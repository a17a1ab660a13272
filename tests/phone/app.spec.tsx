// One user's first week with the app. Each test continues where the previous one ended.
import { afterEach, beforeAll, expect, jest, test } from "@jest/globals";
import { decodePolyline } from "@roundway/core/geo/polyline";
import {
  act,
  configure,
  fireEvent,
  screen,
  waitFor,
} from "@testing-library/react-native/pure";
import { File } from "expo-file-system";
import { router } from "expo-router";
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Keyboard,
  Platform,
} from "react-native";
import { MovementSimulator } from "@/dev/simulation/movement-simulator";
import {
  checkScreen,
  deliverFixes,
  fillField,
  findView,
  launchApp,
  pressControl,
  setAppState,
  uncheckedScreens,
} from "./support/app-driver";
import { device } from "./support/device";
import { readSignInCode, shareFriendWorkout } from "./support/server-client";

const EMAIL = `${Platform.OS}@roundway.test`;
const TURN_AND_SPLIT_PATTERN = /^(?=.*In \d+ metres, ).* 1 kilometre\b/;
const consoleMessages: string[] = [];

async function signInByCode() {
  await checkScreen("sign-in", "Send me a code");
  await fillField("E-mail address", EMAIL);
  await pressControl("Send me a code");
  await checkScreen("sign-in", "Check your inbox");
  await fillField("Code", await readSignInCode(EMAIL));
}

/** Starts the open route, and returns a runner on the line that the map was given. */
async function startRoute() {
  await pressControl("Start");
  await checkScreen("workout", "GPS ready");
  await pressControl("Start run");
  await pressControl("Got it, start");
  await findView("Pause");
  const { addedPolyline } = device.mapMessages
    .flatMap(({ lines = [] }) => lines)
    .findLast(
      ({ style, keptCount }) => style.id === "route" && keptCount === 0,
    );
  return new MovementSimulator({
    positions: decodePolyline(addedPolyline),
    startTimeMs: Date.now(),
    speedMps: 5,
  });
}

async function readSharedFile(extension: string) {
  await waitFor(() => expect(device.sharedUris.at(-1)).toContain(extension));
  return new File(device.sharedUris.at(-1)!).text();
}

beforeAll(() => {
  configure({ asyncUtilTimeout: 20_000 });
  for (const level of ["warn", "error"] as const)
    jest
      .spyOn(console, level)
      .mockImplementation((...values) =>
        consoleMessages.push(
          values.map((value) => value?.stack ?? value).join(" "),
        ),
      );
  launchApp();
});
afterEach(() => expect(consoleMessages.splice(0)).toEqual([]));

test("runs without the built-ins that phones lack", () => {
  expect(
    [
      globalThis.document,
      globalThis.Buffer,
      globalThis.crypto,
      Array.prototype.toSorted,
      Intl.PluralRules,
    ].filter(Boolean),
  ).toEqual([]);
});

test("signs in and completes onboarding", async () => {
  await signInByCode();
  await checkScreen("onboarding", "Welcome to Roundway");
  await fillField("Weight", "70,5");
  await pressControl("Continue");
  expect([...device.grantedPermissions]).toEqual([]);
  await pressControl("Allow location");
  await pressControl("Allow in the background");
  await checkScreen("onboarding", "Add a passkey");
  await pressControl("Not now");
  await checkScreen("(tabs)/index", "Automatic");
});

test("builds, saves and shares a loop", async () => {
  await pressControl("Landmark");
  await pressControl("Search for a landmark");
  await pressControl("Queen's Park");
  await fillField("Distance", "5,5");
  fireEvent.press(screen.getAllByText("Build")[0]);
  await checkScreen("options", "Max grade");
  await pressControl(/^Option 1, .* Distance/);
  await checkScreen("route/[id]", /^Lowest/);
  await pressControl("Save");
  await findView("Saved");
  expect(device.mapMessages).toContainEqual({
    type: "tile",
    requestId: 0,
    parts: [expect.any(String)],
  });

  await pressControl("Share");
  await pressControl("Export GPX");
  expect(await readSharedFile(".gpx")).toContain("<trkpt");
  await pressControl("Share");
  await pressControl("Share image");
  await findView(/^Preview of the image/);
  await pressControl("Share");
  expect(await readSharedFile(".png")).toBe("PNG");
});

test("records a workout and speaks its turns with the screen off", async () => {
  const runner = await startRoute();
  setAppState("background");
  await deliverFixes(runner, 240);
  setAppState("active");
  await checkScreen("workout", /^1\.[12]\d$/);
  expect(device.spokenTexts.join(" ")).toMatch(TURN_AND_SPLIT_PATTERN);
});

test("shares the workout live with a contact", async () => {
  device.contacts = [
    { fullName: "Pacer", emails: [{ address: "pacer@roundway.test" }] },
  ];
  await pressControl("Share live");
  await pressControl("Choose from contacts");
  await pressControl("Show my contacts");
  await pressControl(/^Invite Pacer/);
  await checkScreen("share-live/contacts", "Invited");
  await pressControl("Back");
  await checkScreen("share-live/index", "pacer@roundway.test");
  await pressControl("Back");
});

test("finishes the workout", async () => {
  await pressControl("Finish");
  await findView("Finish this workout?");
  await pressControl("Finish");
  await checkScreen("summary", "Splits");
  expect(device.isTracking).toBe(false);
  await pressControl("Save");
});

test("shows the workout in History and Stats", async () => {
  await checkScreen("(tabs)/history/index", /^1\.[12]\d km$/);
  await pressControl(/^1\.[12]\d km$/);
  await checkScreen("activity/[id]", "Splits");
  await pressControl("Back");
  await pressControl("Stats");
  await checkScreen("(tabs)/history/stats", "1.2 km");
});

test("sets a goal and plans a workout", async () => {
  await pressControl("Plan");
  await pressControl("Plan a workout");
  await checkScreen("planned-workout/[id]", /^Target pace/);
  await fillField(/^Distance/, "8");
  await pressControl("Save");
  await checkScreen("(tabs)/plan/index", "8 km run");
  await pressControl("Goals");
  await pressControl("New goal");
  await pressControl("20");
  await checkScreen("goal/[id]", /20 km a week/);
  await pressControl("Save");
  await checkScreen("(tabs)/plan/goals", /20 km a week/);
  await pressControl("Coach");
  await checkScreen("(tabs)/plan/coach", "What you'll hear");
});

test("completes an undoable deletion when the app leaves the screen", async () => {
  await pressControl("Goals");
  await pressControl(/^More actions for .* 20 km a week/);
  await pressControl("Delete");
  await findView("Undo");
  act(() => setAppState("background"));
  expect(screen.queryByText("Undo")).toBeNull();
  setAppState("active");
  await checkScreen("(tabs)/plan/goals", "No goals yet");
});

test("watches a friend's workout", async () => {
  const endSession = await shareFriendWorkout(EMAIL, 2500);
  await pressControl(/^Watch .* live$/);
  await checkScreen("watch/[id]", "2.50 km");
  await endSession();
  await checkScreen("watch/[id]", "Session ended");
  await pressControl("Done");
});

test("opens the settings", async () => {
  await pressControl("Settings");
  await checkScreen("(tabs)/settings", EMAIL);
  for (const [row, name, expectedText] of [
    ["Weight", "account/profile", "Profile"],
    ["Passkeys", "account/passkeys", "No passkeys yet"],
    ["Sync", "account/sync", "Nothing waiting"],
    ["Blocked people", "account/blocked", "Nobody is blocked"],
    ["Credits", "credits", "© OpenStreetMap contributors"],
  ]) {
    await pressControl(row);
    await checkScreen(name, expectedText);
    await pressControl("Back");
  }
  await pressControl("Routes");
  await checkScreen("(tabs)/my-routes", /Queen's Park/);
  act(() => router.navigate("/unknown"));
  await checkScreen("+not-found", "Nothing here");
  act(() => router.back());
});

test("announces an error, and closes the keyboard before a sheet opens", async () => {
  await pressControl("Settings");
  await pressControl("Weight");
  await fillField("Weight", "7");
  await pressControl("Save");
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^Enter a weight/),
    ),
  );

  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  await pressControl("Back");
  await findView("Discard your changes?");
  expect(dismissKeyboard).toHaveBeenCalled();
  expect(screen.queryByLabelText("Weight")).toBeNull();
  await pressControl("Discard");
});

if (Platform.OS === "android") {
  test("closes only the sheet on the back button", async () => {
    await pressControl("Sign out");
    await findView("Sign out?");
    act(() => DeviceEventEmitter.emit("hardwareBackPress"));
    await checkScreen("(tabs)/settings", EMAIL);
    expect(screen.queryByText("Sign out?")).toBeNull();
  });
}

test("deletes the token and the shared files on sign-out", async () => {
  const listSharedFiles = () =>
    device.sharedUris.filter((uri) => new File(uri).exists);
  expect(listSharedFiles()).toHaveLength(2);
  await pressControl("Sign out");
  await findView("Sign out?");
  await pressControl("Sign out");
  await waitFor(() => expect(listSharedFiles()).toEqual([]));
  expect(device.keychain.size).toBe(0);
  await signInByCode();
});

test("resumes a workout after a background launch, with no view and no timer", async () => {
  await pressControl("Routes");
  await pressControl(/Queen's Park/);
  const runner = await startRoute();
  setAppState("background");
  await deliverFixes(runner, 20);

  screen.unmount();
  jest.resetModules();
  jest.useFakeTimers({ doNotFake: ["Date", "nextTick", "queueMicrotask"] });
  device.locationTask = null;
  device.spokenTexts = [];
  jest.requireActual("@/index");
  await deliverFixes(runner, 220).finally(jest.useRealTimers);
  expect(device.spokenTexts.join(" ")).toMatch(TURN_AND_SPLIT_PATTERN);
});

test("has rendered every screen in app/", () => {
  expect([...uncheckedScreens]).toEqual([]);
});
