import { expect, jest } from "@jest/globals";
import {
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from "@testing-library/react-native/pure";
import { AppRegistry, AppState } from "react-native";
import type { ReactTestInstance } from "react-test-renderer";
import type { MovementSimulator } from "@/dev/simulation/movement-simulator";
import { device, toLocationObject } from "./device";
import { listViewFaults } from "./view-audit";

type Name = string | RegExp;

const LAYOUT = { x: 0, y: 0, width: 360, height: 320 };
const requireScreen = require.context("../../../app");
const laidOutViews = new WeakSet<object>();

/** The files of app/ that `checkScreen` has not seen yet. */
export const uncheckedScreens = new Set(
  requireScreen.keys().filter((key) => !key.endsWith("/_layout.tsx")),
);

/** Loads the entry point as the system does, and mounts the component that it registers. */
export function launchApp() {
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  jest.requireActual("@/index");
  const [, getApp] = registerComponent.mock.calls.find(
    ([name]) => name === "main",
  )!;
  const App = getApp();
  render(<App />);
  // The app's stores and timers update it outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

function listViews() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === "string");
}

/** Gives each new view a size, since charts and maps wait for one, and audits the result. */
function checkViews() {
  for (const view of listViews().filter(({ props }) => props.onLayout)) {
    if (laidOutViews.has(view)) continue;
    laidOutViews.add(view);
    fireEvent(view, "layout", {
      nativeEvent: { layout: LAYOUT },
      persist() {},
    });
  }
  expect([...new Set(listViewFaults(listViews()))]).toEqual([]);
}

/** Resolves to the last match, which is the topmost. A `findBy` query would print the whole tree on each attempt. */
function waitForView(name: Name, listMatches: () => ReactTestInstance[]) {
  return waitFor(() => listMatches().at(-1) ?? Promise.reject(new Error()), {
    onTimeout: () =>
      new Error(`${name} is not among: ${listVisibleTexts().join(" | ")}`),
  });
}

function listVisibleTexts() {
  return screen
    .queryAllByText(/./)
    .map(({ children }) =>
      children.filter((child) => typeof child === "string").join(""),
    );
}

/** Finds a visible view by its text or its label. */
export function findView(name: Name) {
  return waitForView(name, () => [
    ...screen.queryAllByLabelText(name),
    ...screen.queryAllByText(name),
  ]);
}

/** Waits until the screen in the file `app/{name}.tsx` shows `expectedText`, and audits its views. */
export async function checkScreen(name: string, expectedText: Name) {
  const key = `./${name}.tsx`;
  const Screen = requireScreen(key).default;
  await waitForView(expectedText, () =>
    screen
      .UNSAFE_queryAllByType(Screen)
      .flatMap((instance) => within(instance).queryAllByText(expectedText)),
  );
  checkViews();
  uncheckedScreens.delete(key);
}

/** Audits the views first, which covers the sheets on the way. */
export async function pressControl(name: Name) {
  const view = await findView(name);
  checkViews();
  fireEvent.press(view, { nativeEvent: {} });
}

export async function fillField(label: Name, text: string) {
  const input = await waitForView(label, () =>
    screen.queryAllByLabelText(label),
  );
  fireEvent.changeText(input, text);
}

export function setAppState(state: "active" | "background") {
  if (AppState.currentState === state) return;
  AppState.currentState = state;
  for (const listener of [...device.appStateListeners]) listener(state);
}

/** Advances the clock and `simulator`, and delivers the fixes to the location task. */
export async function deliverFixes(
  simulator: MovementSimulator,
  durationSec: number,
) {
  for (const fix of simulator.advance(durationSec)) {
    device.clockOffsetMs += fix.timeMs - Date.now();
    await device.locationTask!({
      data: { locations: [toLocationObject(fix)] },
    });
  }
}
