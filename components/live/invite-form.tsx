import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/text-field";
import { SPACING } from "@/constants/layout";
import { useAccount } from "@/hooks/use-account";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { showToast } from "@/lib/feedback/toast";
import { emailFormSchema } from "@/lib/forms/email-form";
import { getInviteErrorMessage } from "@/lib/live/live-text";

export function InviteForm({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation();
  const { live } = useAccount();
  const { control, handleSubmit, reset, setError, formState } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: "" },
  });
  useDiscardGuard(formState.isDirty);
  const submitInvite = handleSubmit(async ({ email }) => {
    try {
      await live.inviteWatcher(sessionId, { name: "", email });
    } catch (error) {
      return setError("email", { message: getInviteErrorMessage(error) });
    }
    reset();
    Keyboard.dismiss();
    showToast({ message: t("live.invite.sent", { name: email }) });
  });

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="email"
        label={t("live.invite.email")}
        placeholder={t("live.invite.emailPlaceholder")}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitInvite}
      />
      {formState.isDirty && (
        <Button
          size="regular"
          icon="send"
          label={t("live.invite.send")}
          isLoading={formState.isSubmitting}
          onPress={submitInvite}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.sm },
});
