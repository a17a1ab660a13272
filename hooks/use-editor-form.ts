import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type FormState,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";
import { showErrorToast } from "@/lib/feedback/toast";
import { navigateBack } from "@/lib/navigation/navigate-back";
import { useDiscardGuard } from "./use-discard-guard";

interface EditorForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  submitForm(): void;
}

/** A form that fills a screen: it guards unsaved input, shows a failed save, and goes back after a save. */
export function useEditorForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  saveValues: (
    values: Output,
    dirtyFields: FormState<Input>["dirtyFields"],
  ) => Promise<void>,
): EditorForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { dirtyFields, isDirty, isSubmitSuccessful } = form.formState;
  useDiscardGuard(isDirty && !isSubmitSuccessful);
  useEffect(() => {
    if (isSubmitSuccessful) navigateBack();
  }, [isSubmitSuccessful]);
  return {
    form,
    submitForm: () =>
      void form
        .handleSubmit((values) => saveValues(values, dirtyFields))()
        .catch(showErrorToast),
  };
}
