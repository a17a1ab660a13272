import { z } from "zod";
import { paceSchema } from "./fields";
import { updatedAtSchema } from "./sync";

export const COACH_STYLES = ["calm", "push"] as const;

export const coachSettingsSchema = z.object({
  enabled: z.boolean().default(true),
  style: z.enum(COACH_STYLES),
  /** The target for runs. */
  targetPaceSecPerKm: paceSchema,
  walkTargetPaceSecPerKm: paceSchema.default(720),
  rideTargetPaceSecPerKm: paceSchema.default(180),
  promptEveryKm: z.number().min(0.1).max(20),
  updatedAt: updatedAtSchema,
});
export type CoachSettings = z.infer<typeof coachSettingsSchema>;

export const DEFAULT_COACH_SETTINGS: CoachSettings = coachSettingsSchema.parse({
  style: "calm",
  targetPaceSecPerKm: 360,
  promptEveryKm: 1,
  updatedAt: new Date(0).toISOString(),
});
