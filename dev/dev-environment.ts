import { createBrowserServices } from "@/lib/platform/browser/create-browser-services";
import { createRuntime, type Runtime } from "@/lib/runtime";
import { defineTrackingTask } from "@/lib/workout/tracking-task";
import { createDevClock, type DevClock } from "./fakes/dev-clock";
import { createFakeContacts, type FakeContacts } from "./fakes/fake-contacts";
import { createFakeHealth, type FakeHealth } from "./fakes/fake-health-store";
import {
  createFakeNotifications,
  type FakeNotifications,
} from "./fakes/fake-notifications";
import { SimulatedGps } from "./fakes/simulated-gps";
import {
  createSimulatedMicrophone,
  createTranscribedSpeech,
  type SimulatedMicrophone,
} from "./fakes/simulated-speech";
import { createTranscript, type Transcript } from "./fakes/transcript";
import { signInWithCaughtCode } from "./test-logins";
import { seedTraining } from "./training/seed-training";

/** The app's runtime and the fakes inside it. The panel controls them, and browser tests do through `window.roundwayDev`. */
export interface DevEnvironment {
  runtime: Runtime;
  clock: DevClock;
  contacts: FakeContacts;
  gps: SimulatedGps;
  health: FakeHealth;
  notifications: FakeNotifications;
  microphone: SimulatedMicrophone;
  transcript: Transcript;
  /** Fills the signed-in account with training, unless it has activities. */
  seedTraining(): Promise<void>;
  signIn(email: string): Promise<void>;
}

declare global {
  interface Window {
    roundwayDev: DevEnvironment;
  }
}

export function createDevEnvironment(): DevEnvironment {
  const browserServices = createBrowserServices();
  const clock = createDevClock();
  const transcript = createTranscript(clock);
  const contacts = createFakeContacts();
  const health = createFakeHealth(clock);
  health.generateWorkouts(12);
  const notifications = createFakeNotifications(clock);
  notifications.store.subscribe(({ delivered }, previous) => {
    for (const { title, body } of delivered.slice(previous.delivered.length))
      transcript.addEntry("notification", body ? `${title}: ${body}` : title);
  });
  const microphone = createSimulatedMicrophone(transcript);
  const gps: SimulatedGps = new SimulatedGps(
    clock,
    browserServices.location,
    () => runtime.session.store.getState().account,
  );
  const runtime = createRuntime({
    ...browserServices,
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? browserServices.apiUrl,
    clock,
    contacts,
    healthStore: health.healthStore,
    location: gps,
    notifications: notifications.service,
    speechOutput: createTranscribedSpeech(
      browserServices.speechOutput,
      transcript,
      () => gps.store.getState().speedUp === 1,
    ),
    speechRecognizer: microphone,
  });
  defineTrackingTask(runtime);
  return {
    runtime,
    clock,
    contacts,
    gps,
    health,
    notifications,
    microphone,
    transcript,
    seedTraining: () => seedTraining(runtime),
    signIn: (email) => signInWithCaughtCode(runtime, email),
  };
}
