import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { confirmationStore } from "@/lib/feedback/confirmation";

export function ConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const { pending } = useStore(confirmationStore);
  if (!pending) return null;
  const handleCancel = (): void => pending.submitAnswer(false);
  return (
    <Sheet title={pending.title} onClose={handleCancel}>
      <AppText color="mutedText">{pending.message}</AppText>
      <Button
        variant={pending.isDestructive ? "danger" : "primary"}
        label={pending.confirmLabel}
        onPress={() => pending.submitAnswer(true)}
      />
      <Button
        variant="secondary"
        size="large"
        label={pending.cancelLabel ?? t("common.cancel")}
        onPress={handleCancel}
      />
    </Sheet>
  );
}
