import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { FormTextField } from "@/components/ui/text-field";
import { useRuntime } from "@/hooks/use-runtime";
import { emailFormSchema } from "@/lib/forms/email-form";
import type { PasskeyService } from "@/lib/platform/passkeys";
import { requestSignInCode, signInWithPasskey } from "@/lib/session/sign-in";
import { getSignInErrorMessage } from "@/lib/session/sign-in-message";

interface EmailFormProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailForm({
  initialEmail,
  onCodeSent,
}: EmailFormProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { passkeys } = runtime.services;
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const passkeySignIn = useMutation({
    mutationFn: (service: PasskeyService) =>
      signInWithPasskey(runtime, service),
  });
  const submitEmail = handleSubmit(({ email }) =>
    requestSignInCode(runtime, email).then(
      () => onCodeSent(email),
      (error: unknown) =>
        setError("email", { message: getSignInErrorMessage(error) }),
    ),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={t("account.signIn.email")}
        hint={t("account.signIn.newAccountHint")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitEmail}
      />
      <Button
        label={t("account.signIn.sendCode")}
        isLoading={formState.isSubmitting}
        onPress={submitEmail}
      />
      {passkeys && (
        <Button
          variant="secondary"
          size="large"
          icon="fingerprint"
          label={t("account.signIn.passkey")}
          isLoading={passkeySignIn.isPending}
          onPress={() => passkeySignIn.mutate(passkeys)}
        />
      )}
      {passkeySignIn.error && (
        <Notice
          tone="error"
          message={getSignInErrorMessage(passkeySignIn.error)}
        />
      )}
    </>
  );
}
