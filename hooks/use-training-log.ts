import type { Activity } from "@roundway/core/schemas/activity";
import {
  getTrainingLog,
  type TrainingLog,
} from "@roundway/core/stats/training-log";
import { useMemo } from "react";
import { useAccount } from "./use-account";
import { useRecords } from "./use-records";

/** Returns the activities that count, with `includedActivity` among them even if it is not saved yet. */
export function useTrainingLog(includedActivity?: Activity): TrainingLog {
  const activities = useRecords(useAccount().activities);
  return useMemo(
    () =>
      getTrainingLog(
        includedActivity &&
          !activities.some(({ id }) => id === includedActivity.id)
          ? [...activities, includedActivity]
          : activities,
      ),
    [activities, includedActivity],
  );
}
