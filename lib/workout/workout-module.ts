import type { AccountData } from "@/lib/account/account-data";
import type { HapticPattern, Services } from "@/lib/platform/services";
import {
  loadStoredSettings,
  type StoredSettings,
} from "@/lib/storage/stored-settings";
import { Announcer } from "./announcer";
import {
  DEFAULT_WORKOUT_PREFERENCES,
  type WorkoutPlan,
  type WorkoutPreferences,
} from "./preferences";
import { VoiceControl } from "./voice-control";
import { WorkoutController, type WorkoutUpdate } from "./workout-controller";

/** The members that workouts add to an account. */
export interface WorkoutModule {
  workout: WorkoutController;
  workoutPreferences: StoredSettings<WorkoutPreferences>;
  /** The workout that the user has chosen and not yet started. */
  workoutDraft: StoredSettings<{ plan: WorkoutPlan | null }>;
  announcer: Announcer;
  voiceControl: VoiceControl;
}

const HAPTIC_PATTERNS: Partial<
  Record<WorkoutUpdate["event"]["type"], HapticPattern>
> = {
  start: "medium",
  pause: "medium",
  resume: "medium",
  finish: "success",
};

export async function openWorkoutModule(
  services: Services,
  data: AccountData,
): Promise<WorkoutModule & { closeWorkoutModule(): Promise<void> }> {
  const [workoutPreferences, workoutDraft] = await Promise.all([
    loadStoredSettings(
      data.keyValueStore,
      "workout-preferences",
      DEFAULT_WORKOUT_PREFERENCES,
    ),
    loadStoredSettings<{ plan: WorkoutPlan | null }>(
      data.keyValueStore,
      "workout-draft",
      { plan: null },
    ),
  ]);
  const preferences = workoutPreferences.store;
  const workout = new WorkoutController(services, data, preferences);
  const announcer = new Announcer(services, workout.store, preferences);
  const voiceControl = new VoiceControl(
    services.speechRecognizer,
    services.clock,
    workout,
    announcer,
  );

  const subscriptions = [
    workout.subscribeToEvents(({ event, prompts }) => {
      announcer.queue.checkTimeout();
      voiceControl.checkTimeout();
      if (event.type === "start") voiceControl.clearReply();
      if (event.type === "finish") {
        voiceControl.cancelListening();
        announcer.queue.cancelUtterances();
      }
      announcer.announcePrompts(prompts);
      const pattern = HAPTIC_PATTERNS[event.type];
      if (pattern) services.playHaptic?.(pattern);
    }),
    preferences.subscribe(({ isVoiceEnabled }) => {
      if (!isVoiceEnabled) announcer.queue.cancelUtterances();
    }),
    ...[preferences, data.profile.store, data.coachSettings.store].map(
      (store) => store.subscribe(() => workout.refreshSettings()),
    ),
  ];

  return {
    workout,
    workoutPreferences,
    workoutDraft,
    announcer,
    voiceControl,
    closeWorkoutModule() {
      for (const unsubscribe of subscriptions) unsubscribe();
      voiceControl.cancelListening();
      announcer.queue.cancelUtterances();
      return workout.closeController();
    },
  };
}
