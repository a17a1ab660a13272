import {
  fillHeartRate,
  type HeartRateSample,
} from "@roundway/core/analysis/heart-rate";
import type { TimeSpan } from "@roundway/core/health/duplicates";
import { MS_PER_DAY } from "@roundway/core/stats/calendar";
import { getTrainingLog } from "@roundway/core/stats/training-log";
import type { AccountData } from "@/lib/account/account-data";
import { saveActivityWithTrack } from "@/lib/account/records";
import {
  HealthAccessError,
  type HealthStore,
} from "@/lib/platform/health-store";
import type { Clock } from "@/lib/platform/services";

const POLL_INTERVAL_MS = 5000;
/** Older samples say nothing about the present; they are filled in after the workout. */
const MAX_LIVE_SAMPLE_AGE_MS = 5 * 60_000;
/** How long after an activity a watch may still deliver its samples. */
const BACKFILL_WINDOW_MS = 3 * MS_PER_DAY;

export interface HeartRateMonitor {
  /** Polls if a poll is due. Call it on each location fix, since Android suspends timers in the background. */
  requestPoll(): void;
  stopPolling(): void;
}

/** Heart rate is a permission of its own, and a refusal means no samples. */
export async function readPermittedHeartRates(
  healthStore: HealthStore,
  { startMs, endMs }: TimeSpan,
): Promise<HeartRateSample[]> {
  try {
    return await healthStore.readHeartRates(startMs, endMs);
  } catch (error) {
    if (error instanceof HealthAccessError) return [];
    throw error;
  }
}

/** Passes each new sample since `startTimeMs` to `listener`, in time order, while `getHealthStore` returns a store. */
export function startHeartRateMonitor(
  getHealthStore: () => HealthStore | null,
  clock: Clock,
  startTimeMs: number,
  listener: (sample: HeartRateSample) => void,
): HeartRateMonitor {
  let nextSampleMs = startTimeMs;
  let lastPollMs = -Infinity;
  let isPolling = false;
  let isStopped = false;

  async function pollSamples(): Promise<void> {
    const healthStore = getHealthStore();
    const nowMs = clock.getTimeMs();
    if (!healthStore || isStopped || isPolling || nowMs < nextSampleMs) return;
    isPolling = true;
    lastPollMs = nowMs;
    // HealthKit rejects reads while the phone is locked. A later poll succeeds.
    const samples = await healthStore
      .readHeartRates(
        Math.max(nextSampleMs, nowMs - MAX_LIVE_SAMPLE_AGE_MS),
        nowMs,
      )
      .catch(() => []);
    isPolling = false;
    for (const sample of samples.sort((a, b) => a.timeMs - b.timeMs)) {
      if (isStopped || sample.timeMs < nextSampleMs) continue;
      nextSampleMs = sample.timeMs + 1;
      listener(sample);
    }
  }

  const timer = setInterval(pollSamples, POLL_INTERVAL_MS);
  return {
    requestPoll() {
      if (clock.getTimeMs() - lastPollMs >= POLL_INTERVAL_MS)
        void pollSamples();
    },
    stopPolling() {
      isStopped = true;
      clearInterval(timer);
    },
  };
}

/**
 * Writes samples that arrived late into the recent activities.
 * `sampleCounts` remembers what each activity was last given, which spares loading its track again.
 */
export async function backfillHeartRates(
  healthStore: HealthStore,
  data: AccountData,
  nowMs: number,
  sampleCounts: Map<string, number>,
): Promise<void> {
  const recentEntries = getTrainingLog(
    data.activities.store.getState().records,
  ).filter(({ endMs }) => nowMs - endMs < BACKFILL_WINDOW_MS);
  for (const entry of recentEntries) {
    const { id, trackVersion } = entry.activity;
    const samples = await readPermittedHeartRates(healthStore, entry);
    if (samples.length === (sampleCounts.get(id) ?? 0)) continue;
    // Another device's track is unavailable offline; a later pass fills it in.
    const points = await data.tracks
      .loadTrack(entry.activity)
      .catch(() => null);
    const activity = data.activities.getRecord(id);
    if (!points || activity?.trackVersion !== trackVersion) continue;
    const filled = fillHeartRate({ activity, points }, samples);
    if (filled.activity !== activity)
      await saveActivityWithTrack(data, filled.activity, filled.points);
    sampleCounts.set(id, samples.length);
  }
}
