import { createBrowserServices } from "@/lib/platform/browser/create-browser-services";
import { createRuntime, type Runtime } from "@/lib/runtime";
import { createSimulatedGps, type SimulatedGps } from "./fakes/simulated-gps";
import { signInWithCaughtCode } from "./test-logins";

/** The app's runtime and the fakes inside it. The panel controls them, and browser tests do through `window.roundwayDev`. */
export interface DevEnvironment {
  runtime: Runtime;
  gps: SimulatedGps;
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
  const runtime = createRuntime({
    ...browserServices,
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? browserServices.apiUrl,
    location: gps.location,
  });
  return {
    runtime,
    gps,
    signIn: (email) => signInWithCaughtCode(runtime, email),
  };
}
