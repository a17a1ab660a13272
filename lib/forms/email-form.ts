import { emailSchema } from "@roundway/core/schemas/fields";
import { z } from "zod";
import { i18n } from "@/lib/i18n/i18n";
import { createFieldSchema } from "./field-schemas";

export const emailFormSchema = z.object({
  email: createFieldSchema(emailSchema, i18n.t("account.signIn.emailError")),
});
