import { idSchema } from "@roundway/core/schemas/fields";
import { z } from "zod";
import { ApiError } from "./api-error";

const MAX_REPORTED_ISSUE_COUNT = 5;
const MAX_ISSUE_LENGTH = 200;

export const idParametersSchema = z.object({ id: idSchema });

/** Parses a request's body, query or parameters, or throws a 400 that names the invalid fields. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const descriptions = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) =>
      `${path.join(".") || "body"}: ${message}`.slice(0, MAX_ISSUE_LENGTH),
    );
  throw new ApiError(400, "invalid_request", descriptions.join("; "));
}
