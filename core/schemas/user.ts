import { z } from "zod";
import {
  activityTypeSchema,
  createTextSchema,
  MAX_NAME_LENGTH,
  timestampSchema,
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

export type ProfilePatch = Partial<Profile>;
export const PROFILE_FIELDS = profileSchema.keyof().options;

/** The body of `PATCH /me`. */
export const profileEditSchema = profileSchema.partial().extend({
  /** The time of each field's last edit. Of two values of a field, the one with the later time wins. */
  fieldUpdatedAt: z
    .partialRecord(profileSchema.keyof(), timestampSchema)
    .default({}),
});
export type ProfileEdit = z.infer<typeof profileEditSchema>;

export interface User extends Omit<Profile, "weightKg"> {
  id: string;
  email: string;
  /** `null` until onboarding is complete. */
  weightKg: number | null;
  createdAt: string;
}
