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

/** Feeds the watch's heart rate to each workout, and posts its turn prompts as notifications. */
export function connectWatch(
  { workout, announcer }: WorkoutModule,
  health: HealthController,
  notifications: NotificationController,
): Unsubscribe {
  let monitor: HeartRateMonitor | null = null;

  function stopMonitoring(): void {
    if (!monitor) return;
    monitor.stopPolling();
    monitor = null;
    notifications.clearTurnPrompt();
  }

  const unsubscribe = workout.subscribeToEvents(({ event, prompts }) => {
    if (event.type === "start" || event.type === "resume")
      monitor ??= health.monitorHeartRate(event.timeMs, (sample) =>
        workout.addHeartRate(sample),
      );
    else if (event.type === "fix") monitor?.requestPoll();
    else if (event.type === "finish") stopMonitoring();

    const utterances = announcer.createUtterances(
      prompts.filter(({ kind }) => MIRRORED_PROMPT_KINDS.has(kind)),
    );
    if (utterances.length > 0)
      notifications.postTurnPrompt(
        utterances.map(({ text }) => text).join(" "),
      );
  });
  return () => {
    unsubscribe();
    stopMonitoring();
  };
}
