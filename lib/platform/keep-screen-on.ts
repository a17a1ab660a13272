import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState } from "react-native";
import type { Unsubscribe } from "./services";

let nextTagNumber = 0;

export function keepScreenOn(): Unsubscribe {
  const tag = `keep-screen-on-${nextTagNumber++}`;
  // A browser refuses the lock in battery-saver mode; the screen then sleeps as usual.
  const requestLock = (): Promise<void> =>
    activateKeepAwakeAsync(tag).catch(() => {});
  let request = requestLock();
  // A browser drops the lock whenever the page is hidden.
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") request = requestLock();
  });
  return () => {
    subscription.remove();
    request.then(() => deactivateKeepAwake(tag)).catch(() => {});
  };
}
