import { zodResolver } from "@hookform/resolvers/zod";
import { signInCodeSchema } from "@roundway/core/schemas/auth";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/text-field";
import { useRuntime } from "@/hooks/use-runtime";
import { showToast } from "@/lib/feedback/toast";
import { createFieldSchema } from "@/lib/forms/field-schemas";
import { requestSignInCode, signInWithCode } from "@/lib/session/sign-in";
import { getSignInErrorMessage } from "@/lib/session/sign-in-message";

export function CodeForm({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail(): void;
}): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(
      z.object({
        code: createFieldSchema(
          signInCodeSchema,
          t("account.signIn.codeError"),
        ),
      }),
    ),
    defaultValues: { code: "" },
    reValidateMode: "onSubmit",
  });
  const showError = (error: unknown): void =>
    setError("code", { message: getSignInErrorMessage(error) });
  const submitCode = (): void => {
    if (!formState.isSubmitting)
      void handleSubmit(({ code }) =>
        signInWithCode(runtime, email, code).catch(showError),
      )();
  };
  const resend = useMutation({
    mutationFn: () => requestSignInCode(runtime, email),
    onSuccess() {
      reset();
      showToast({ message: t("account.signIn.resent") });
    },
    onError: showError,
  });

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label={t("account.signIn.code")}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        contentStyle={styles.code}
        onChangeText={(text) =>
          signInCodeSchema.safeParse(text).success && submitCode()
        }
        onSubmitEditing={submitCode}
      />
      <Button
        label={t("account.signIn.submit")}
        isLoading={formState.isSubmitting}
        onPress={submitCode}
      />
      <View style={styles.links}>
        <Button
          variant="text"
          label={t("account.signIn.resend")}
          isLoading={resend.isPending}
          onPress={resend.mutate}
        />
        <Button
          variant="text"
          label={t("account.signIn.changeEmail")}
          onPress={onChangeEmail}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: 24,
    fontWeight: "800",
    letterSpacing: 8,
    textAlign: "center",
    width: "100%",
  },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
