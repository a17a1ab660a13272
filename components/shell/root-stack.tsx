import { Stack } from "expo-router";
import { useSyncExternalStore, type ReactElement, type ReactNode } from "react";
import { getUser } from "@/lib/account/records";
import type { SessionState } from "@/lib/session/session";
import { StorageGate } from "./storage-gate";

/** The screens that need a signed-in user with a profile. */
const ACCOUNT_SCREENS = [
  "(tabs)",
  "options",
  "route/[id]",
  "account/profile",
  "account/passkeys",
  "account/sync",
  "account/blocked",
  "activity/[id]",
  "goal/[id]",
  "planned-workout/[id]",
  "share-live/index",
  "share-live/contacts",
  "credits",
];

/** The screens that outlast an expired sign-in, so that a recording can be finished. */
const WORKOUT_SCREENS = ["workout", "summary"];

/** The screens that a new user can open before onboarding. */
const WATCHER_SCREENS = ["watch/[id]"];

/** The screens that work without the device database, as in a second browser tab. */
const UNGATED_SCREENS = new Set([
  "sign-in",
  "onboarding",
  "(tabs)",
  "options",
  "route/[id]",
  "watch/[id]",
  "+not-found",
]);

function renderScreenLayout({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return UNGATED_SCREENS.has(route.name) ? (
    children
  ) : (
    <StorageGate>{children}</StorageGate>
  );
}

function renderScreens(names: string[]): ReactNode {
  return names.map((name) => <Stack.Screen key={name} name={name} />);
}

export function RootStack({ status, account }: SessionState): ReactNode {
  const isSignedIn = status === "signedIn";
  const hasProfile = useSyncExternalStore(
    account?.profile.store.subscribe ?? subscribeToNothing,
    () => account !== null && getUser(account).weightKg !== null,
  );
  return (
    <Stack
      // From iOS 26 the back swipe starts anywhere by default, also on a map or a chart.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenLayout={renderScreenLayout}
    >
      <Stack.Protected guard={!isSignedIn}>
        {renderScreens(["sign-in"])}
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn && !hasProfile}>
        {renderScreens(["onboarding"])}
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn && hasProfile}>
        {renderScreens(ACCOUNT_SCREENS)}
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn}>
        {renderScreens(WATCHER_SCREENS)}
      </Stack.Protected>
      <Stack.Protected guard={hasProfile}>
        {renderScreens(WORKOUT_SCREENS)}
      </Stack.Protected>
    </Stack>
  );
}

function subscribeToNothing(): () => void {
  return () => {};
}
