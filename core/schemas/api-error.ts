import { z } from "zod";

/** Values from which the app composes a message in the user's language and units. */
const errorDetailsSchema = z.object({
  /** `landmark_too_far`: the shortest target that reaches the landmark. */
  requiredKm: z.number().optional(),
  /** `point_not_routable`: the index into the request's `points`. */
  pointIndex: z.int().optional(),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const apiErrorBodySchema = z.object({
  error: errorDetailsSchema.extend({ code: z.string(), message: z.string() }),
});
export type ApiErrorBody = z.infer<typeof apiErrorBodySchema>;
