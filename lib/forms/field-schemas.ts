import {
  createTextSchema,
  MAX_NAME_LENGTH,
} from "@roundway/core/schemas/fields";
import { cleanText } from "@roundway/core/text/clean-text";
import {
  parseDecimal,
  type DecimalRules,
} from "@roundway/core/units/parse-decimal";
import { z } from "zod";
import { i18n } from "@/lib/i18n/i18n";

/** Turns typed text into a number within `rules`, or into an issue in the user's words. */
export function createDecimalFieldSchema(
  rules: DecimalRules,
  rangeMessage: string,
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseDecimal(text, rules);
    if ("value" in result) return result.value;
    context.addIssue(
      result.error === "outOfRange"
        ? rangeMessage
        : i18n.t(`common.numberError.${result.error}`),
    );
    return z.NEVER;
  });
}

/** Validates typed text with a schema that the server shares, and reports any issue as `message`. */
export function createFieldSchema<Output>(
  schema: z.ZodType<Output, string>,
  message: string,
): z.ZodType<Output, string> {
  return z.string().transform((text, context) => {
    const result = schema.safeParse(text);
    if (result.success) return result.data;
    context.addIssue(message);
    return z.NEVER;
  });
}

/** A name with its pasted line breaks and repeated spaces collapsed. It can be empty. */
export const nameFieldSchema = createFieldSchema(
  z.string().transform(cleanText).pipe(createTextSchema(MAX_NAME_LENGTH)),
  i18n.t("common.nameTooLong", { max: MAX_NAME_LENGTH }),
);

/** Parses a field whose `schema` depends on other fields, inside the form's transform. An issue is reported on that field. */
export function parseDependentField<Name extends string, Output>(
  schema: z.ZodType<Output, string>,
  input: Record<NoInfer<Name>, string>,
  name: Name,
  context: z.RefinementCtx,
): Output {
  const result = schema.safeParse(input[name]);
  if (result.success) return result.data;
  context.addIssue({
    code: "custom",
    path: [name],
    message: result.error.issues[0].message,
  });
  return z.NEVER;
}
