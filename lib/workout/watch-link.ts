import type { Prompt } from "@roundway/core/workout/prompts";
import type { HealthController } from "@/lib/health/health-controller";
import type { HeartRateMonitor } from "@/lib/health/heart-rate";
import type { NotificationController } from "@/lib/notifications/notification-controller";
import type { Unsubscribe } from "@/lib/platform/services";
import type { WorkoutModule } from "./workout-module";

const MIRRORED_PROMPT_KINDS = new Set<Prompt["kind"]>([
  "turn",
  "offRoute",
  "rejoin",
  "backOnRoute",
  "wrongWay",
  "arrived",
]);

/** Feeds the watch's heart rate to each workout, and posts its turn prompts as notifications on request or while speech fails. */
export function connectWatch(
  { workout, workoutPreferences, announcer }: WorkoutModule,
  health: HealthController,
  notifications: NotificationController,
): Unsubscribe {
  let monitor: HeartRateMonitor | null = null;
  /** The latest turn prompts, until they are posted or expire. */
  let unpostedPrompts: Prompt[] = [];

  function postPrompts(): void {
    const shouldPost =
      notifications.settings.store.getState().postsTurnPrompts ||
      (workoutPreferences.store.getState().isVoiceEnabled &&
        announcer.queue.store.getState().isFailing);
    if (!shouldPost || unpostedPrompts.length === 0) return;
    notifications.postTurnPrompt(
      announcer
        .createUtterances(unpostedPrompts)
        .map(({ text }) => text)
        .join(" "),
    );
    unpostedPrompts = [];
  }

  function stopMonitoring(): void {
    if (!monitor) return;
    monitor.stopPolling();
    monitor = null;
    unpostedPrompts = [];
    notifications.clearTurnPrompt();
  }

  const unsubscribeFromSpeech = announcer.queue.store.subscribe(postPrompts);
  const unsubscribe = workout.subscribeToEvents(({ event, prompts }) => {
    if (event.type === "start" || event.type === "resume")
      monitor ??= health.monitorHeartRate(event.timeMs, (sample) =>
        workout.addHeartRate(sample),
      );
    else if (event.type === "fix") monitor?.requestPoll();
    else if (event.type === "finish") stopMonitoring();

    const turnPrompts = prompts.filter(({ kind }) =>
      MIRRORED_PROMPT_KINDS.has(kind),
    );
    if (turnPrompts.length > 0) unpostedPrompts = turnPrompts;
    else if (event.type === "fix")
      unpostedPrompts = unpostedPrompts.filter(
        ({ expiresAtMs }) => expiresAtMs >= event.fix.timeMs,
      );
    postPrompts();
  });
  return () => {
    unsubscribe();
    unsubscribeFromSpeech();
    stopMonitoring();
  };
}
