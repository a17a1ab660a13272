import {
  PROFILE_FIELDS,
  profileEditSchema,
  profileSchema,
  type ProfileEdit,
} from "@roundway/core/schemas/user";
import { z } from "zod";

export const userRecordSchema = profileSchema.extend({
  id: z.string(),
  email: z.string(),
  weightKg: profileSchema.shape.weightKg.nullable(),
  createdAt: z.string(),
  updatedAt: z.string().default(new Date(0).toISOString()),
  fieldUpdatedAt: profileEditSchema.shape.fieldUpdatedAt,
});
export type UserRecord = z.infer<typeof userRecordSchema>;

/** Holds every field that has ever been edited; the server applies those that are newer than its own. */
export function createProfileEdit(user: UserRecord): ProfileEdit {
  const { fieldUpdatedAt } = user;
  const fields = PROFILE_FIELDS.filter((field) => fieldUpdatedAt[field]);
  return {
    ...Object.fromEntries(fields.map((field) => [field, user[field]])),
    fieldUpdatedAt,
  };
}

export function hasLaterField(
  user: UserRecord,
  otherUser: UserRecord,
): boolean {
  return PROFILE_FIELDS.some(
    (field) =>
      (user.fieldUpdatedAt[field] ?? "") >
      (otherUser.fieldUpdatedAt[field] ?? ""),
  );
}
