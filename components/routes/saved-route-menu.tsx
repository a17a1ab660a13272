import { zodResolver } from "@hookform/resolvers/zod";
import type { Route } from "@roundway/core/schemas/route";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { ActionMenu } from "@/components/ui/action-menu";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { FormTextField } from "@/components/ui/text-field";
import { useAccount } from "@/hooks/use-account";
import { requestConfirmation } from "@/lib/feedback/confirmation";
import { showErrorToast } from "@/lib/feedback/toast";
import { nameFieldSchema } from "@/lib/forms/field-schemas";
import { i18n } from "@/lib/i18n/i18n";
import { deleteRouteWithUndo, storeRoute } from "@/lib/routes/route-records";

const renameSchema = z.object({
  name: nameFieldSchema.pipe(z.string().min(1, i18n.t("routes.nameEmpty"))),
});

export function SavedRouteMenu({
  route,
  onDelete,
}: {
  route: Route;
  onDelete?(): void;
}): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <ActionMenu
        title={route.name}
        actions={[
          {
            icon: "pencil-outline",
            label: t("routes.rename"),
            onPress: () => setIsRenaming(true),
          },
          {
            icon: "calendar-plus",
            label: t("routes.schedule"),
            onPress: () =>
              router.push({
                pathname: "/planned-workout/[id]",
                params: { id: "new", routeId: route.id },
              }),
          },
          {
            icon: "trash-can-outline",
            label: t("common.delete"),
            isDestructive: true,
            onPress() {
              onDelete?.();
              deleteRouteWithUndo(account, route);
            },
          },
        ]}
      />
      {isRenaming && (
        <RenameSheet route={route} onClose={() => setIsRenaming(false)} />
      )}
    </>
  );
}

function RenameSheet({
  route,
  onClose,
}: {
  route: Route;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitting },
  } = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { name: route.name },
  });
  const submitName = (): void =>
    void handleSubmit(({ name }) =>
      storeRoute(account, { ...route, name }).then(onClose),
    )().catch(showErrorToast);
  const requestClose = async (): Promise<void> => {
    const canClose =
      !isDirty ||
      (await requestConfirmation({
        title: t("common.discardChanges.title"),
        message: t("common.discardChanges.message"),
        confirmLabel: t("common.discardChanges.confirm"),
        cancelLabel: t("common.discardChanges.cancel"),
        isDestructive: true,
      }));
    if (canClose) onClose();
  };
  return (
    <Sheet
      title={t("routes.renameTitle")}
      onClose={requestClose}
      hasAutoFocusInput
    >
      <FormTextField
        control={control}
        name="name"
        label={t("routes.name")}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
      <Button
        label={t("common.save")}
        isLoading={isSubmitting}
        onPress={submitName}
      />
    </Sheet>
  );
}
