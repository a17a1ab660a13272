import { z } from "zod";
import {
  activityTypeSchema,
  createTextSchema,
  MAX_NAME_LENGTH,
} from "./fields";

export const MIN_WEIGHT_KG = 20;
export const MAX_WEIGHT_KG = 300;

export const UNIT_SYSTEMS = ["km", "mi"] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];

export const profileSchema = z.object({
  displayName: createTextSchema(MAX_NAME_LENGTH),
  weightKg: z.number().min(MIN_WEIGHT_KG).max(MAX_WEIGHT_KG),
  units: z.enum(UNIT_SYSTEMS),
  defaultActivity: activityTypeSchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** The body of `PATCH /me`. */
export const profilePatchSchema = profileSchema.partial();
export type ProfilePatch = z.infer<typeof profilePatchSchema>;

export interface User extends Omit<Profile, "weightKg"> {
  id: string;
  email: string;
  /** `null` until onboarding is complete. */
  weightKg: number | null;
  createdAt: string;
}
