import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { useLocationAccess } from "@/hooks/use-location";
import { usePasskeyRegistration } from "@/hooks/use-passkeys";
import { useServices } from "@/hooks/use-runtime";
import { showErrorToast } from "@/lib/feedback/toast";
import { StepLayout, type StepProgress } from "./step-layout";

interface StepProps {
  progress: StepProgress;
  onDone(): void;
}

interface OfferStepProps
  extends StepProps, Omit<ComponentProps<typeof EmptyState>, "action"> {
  notice?: ComponentProps<typeof Notice>;
  /** Without an offer the step only explains. */
  offer?: Pick<
    ComponentProps<typeof Button>,
    "label" | "onPress" | "isLoading"
  >;
}

function OfferStep({
  progress,
  onDone,
  notice,
  offer,
  ...content
}: OfferStepProps): ReactNode {
  const { t } = useTranslation();
  const footer = offer ? (
    <>
      <Button {...offer} />
      <Button variant="text" label={t("common.notNow")} onPress={onDone} />
    </>
  ) : (
    <Button label={t("common.continue")} onPress={onDone} />
  );
  return (
    <StepLayout progress={progress} footer={footer}>
      <EmptyState {...content} />
      {notice && <Notice {...notice} />}
    </StepLayout>
  );
}

export function LocationStep(props: StepProps): ReactNode {
  const { t } = useTranslation();
  const { requestAccess } = useLocationAccess();
  return (
    <OfferStep
      {...props}
      icon="map-marker-radius-outline"
      title={t("account.onboarding.locationTitle")}
      message={t("account.onboarding.locationMessage")}
      notice={{
        icon: "shield-lock-outline",
        message: t("account.onboarding.locationNote"),
      }}
      offer={{
        label: t("common.allowLocation"),
        onPress: () =>
          requestAccess("foreground").then(props.onDone, showErrorToast),
      }}
    />
  );
}

export function BackgroundLocationStep(props: StepProps): ReactNode {
  const { t } = useTranslation();
  const { isGranted, requestAccess } = useLocationAccess();
  const isSupported = useServices().location.requestBackgroundAccess !== null;
  // Phones grant background access only on top of foreground access.
  const canRequest = isSupported && isGranted;
  return (
    <OfferStep
      {...props}
      icon="cellphone-lock"
      title={t(
        isSupported
          ? "account.onboarding.backgroundTitle"
          : "account.onboarding.browserTitle",
      )}
      message={t(
        isSupported
          ? "account.onboarding.backgroundMessage"
          : "account.onboarding.browserMessage",
      )}
      notice={{
        tone: "warning",
        icon: "battery-alert-variant-outline",
        message: t("account.onboarding.batteryWarning"),
      }}
      offer={
        canRequest
          ? {
              label: t("account.onboarding.allowBackground"),
              onPress: () =>
                requestAccess("background").then(props.onDone, showErrorToast),
            }
          : undefined
      }
    />
  );
}

export function PasskeyStep(props: StepProps): ReactNode {
  const { t } = useTranslation();
  const registration = usePasskeyRegistration(props.onDone);
  return (
    <OfferStep
      {...props}
      icon="fingerprint"
      title={t("account.onboarding.passkeyTitle")}
      message={t("account.passkeys.explanation")}
      offer={{
        label: t("account.passkeys.add"),
        isLoading: registration.isPending,
        onPress: registration.mutate,
      }}
    />
  );
}
