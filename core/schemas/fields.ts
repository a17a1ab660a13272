import { z } from "zod";

export const MAX_NAME_LENGTH = 80;
export const MIN_PACE_SEC_PER_KM = 45;
export const MAX_PACE_SEC_PER_KM = 1800;

export const ACTIVITY_TYPES = ["run", "ride", "walk"] as const;
export const activityTypeSchema = z.enum(ACTIVITY_TYPES);
export type ActivityType = z.infer<typeof activityTypeSchema>;

export const idSchema = z.uuid().toLowerCase();
export const latSchema = z.number().min(-90).max(90);
export const lngSchema = z.number().min(-180).max(180);
export const latLngSchema = z.object({ lat: latSchema, lng: lngSchema });
export const paceSchema = z
  .number()
  .min(MIN_PACE_SEC_PER_KM)
  .max(MAX_PACE_SEC_PER_KM);
export const heartRateSchema = z.int().min(20).max(260);
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());

/** An instant, normalised to UTC with milliseconds so that string order is time order. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString())
  .refine(
    (text) => text >= "1970" && text < "3000",
    "Expected a year in [1970, 2999]",
  );

/** Trimmed text without control characters or unpaired surrogates, which PostgreSQL and XML reject. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .regex(
      /^[^\p{Cc}\p{Cs}\uFFFE\uFFFF]*$/u,
      "Expected text without control characters",
    );
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);

export function createPolylineSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .min(2)
    .max(maxLength)
    .regex(/^[?-~]*[?-^]$/, "Expected an encoded polyline");
}

/** Makes a field optional on input and `null` when absent on output. */
export function defaultToNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}
