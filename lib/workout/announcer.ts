import type { Prompt } from "@roundway/core/workout/prompts";
import type { StoreApi } from "zustand/vanilla";
import type { Services } from "@/lib/platform/services";
import { getPromptText } from "@/lib/speech-text/prompt-text";
import type { WorkoutPreferences } from "./preferences";
import { SpeechQueue, type Utterance } from "./speech-queue";
import type { WorkoutSnapshot } from "./workout-controller";

/** Puts the workout's prompts into words and speaks them. */
export class Announcer {
  readonly queue: SpeechQueue;

  constructor(
    { speechOutput, clock }: Pick<Services, "speechOutput" | "clock">,
    private readonly workout: StoreApi<WorkoutSnapshot>,
    private readonly preferences: StoreApi<WorkoutPreferences>,
  ) {
    this.queue = new SpeechQueue(
      speechOutput,
      clock,
      () => preferences.getState().shouldDuckMusic,
    );
  }

  createUtterances(prompts: readonly Prompt[]): Utterance[] {
    const { state } = this.workout.getState();
    if (!state) return [];
    const context = {
      units: state.settings.units,
      activity: state.start.activity,
    };
    return prompts.map((prompt) => ({
      text: getPromptText(prompt, context),
      priority: prompt.priority,
      expiresAtMs: prompt.expiresAtMs,
    }));
  }

  announcePrompts(prompts: readonly Prompt[]): void {
    if (this.preferences.getState().isVoiceEnabled)
      this.queue.enqueueUtterances(this.createUtterances(prompts));
  }

  /** Speaks a sample, also while the voice is off. It replaces an earlier sample and never displaces a workout's prompts. */
  speakPreview(text: string): void {
    if (!this.workout.getState().state) this.queue.cancelUtterances();
    this.queue.enqueueUtterances([
      { text, priority: -1, expiresAtMs: Infinity },
    ]);
  }
}
