import { z } from "zod";
import {
  activityTypeSchema,
  defaultToNull,
  idSchema,
  paceSchema,
} from "./fields";
import { MAX_ROUTE_KM } from "./route";
import { syncedRecordSchema } from "./sync";

const MAX_REMINDER_MIN = 24 * 60;

export const plannedWorkoutSchema = syncedRecordSchema.extend({
  date: z.iso.date(),
  /** Wall-clock time as HH:MM, in whichever time zone the device is in. */
  time: z.iso.time({ precision: -1 }).default("07:00"),
  activity: activityTypeSchema,
  targetKm: defaultToNull(z.number().positive().max(MAX_ROUTE_KM)),
  targetPaceSecPerKm: defaultToNull(paceSchema),
  routeId: defaultToNull(idSchema),
  /** Minutes before `time`; `null` for no reminder. */
  reminderMin: defaultToNull(z.int().min(0).max(MAX_REMINDER_MIN)),
  done: z.boolean(),
  /** The activity that was matched to the workout. It remains if the user then clears `done`. */
  activityId: defaultToNull(idSchema),
});
export type PlannedWorkout = z.infer<typeof plannedWorkoutSchema>;
