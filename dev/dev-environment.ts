import { createBrowserServices } from "@/lib/platform/browser/create-browser-services";
import { createRuntime, type Runtime } from "@/lib/runtime";
import { createFakeHealth, type FakeHealth } from "./fakes/fake-health-store";
import {
  createFakeNotifications,
  type FakeNotifications,
} from "./fakes/fake-notifications";
import { createSimulatedGps, type SimulatedGps } from "./fakes/simulated-gps";
import { signInWithCaughtCode } from "./test-logins";

/** The app's runtime and the fakes inside it. The panel controls them, and browser tests do through `window.roundwayDev`. */
export interface DevEnvironment {
  runtime: Runtime;
  gps: SimulatedGps;
  health: FakeHealth;
  notifications: FakeNotifications;
  signIn(email: string): Promise<void>;
}

declare global {
  interface Window {
    roundwayDev: DevEnvironment;
  }
}

export function createDevEnvironment(): DevEnvironment {
  const browserServices = createBrowserServices();
  const gps = createSimulatedGps();
  const health = createFakeHealth(browserServices.clock);
  const notifications = createFakeNotifications(browserServices.clock);
  const runtime = createRuntime({
    ...browserServices,
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? browserServices.apiUrl,
    healthStore: health.healthStore,
    location: gps.location,
    notifications: notifications.service,
  });
  return {
    runtime,
    gps,
    health,
    notifications,
    signIn: (email) => signInWithCaughtCode(runtime, email),
  };
}
