import { z } from "zod";
import { activityTypeSchema, defaultToNull } from "./fields";
import { syncedRecordSchema } from "./sync";

export const GOAL_KINDS = ["distance", "time", "count", "climb"] as const;
export const GOAL_PERIODS = ["week", "month"] as const;
const MAX_GOAL_TARGET = 100_000;

export const goalSchema = syncedRecordSchema.extend({
  kind: z.enum(GOAL_KINDS),
  period: z.enum(GOAL_PERIODS),
  /** Kilometres, minutes, activities or metres of climb, by `kind`. */
  target: z.number().positive().max(MAX_GOAL_TARGET),
  activityType: defaultToNull(activityTypeSchema),
  active: z.boolean(),
});
export type Goal = z.infer<typeof goalSchema>;
