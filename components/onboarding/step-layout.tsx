import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Screen } from "@/components/ui/screen";
import { SPACING } from "@/constants/layout";

export interface StepProgress {
  step: number;
  stepCount: number;
}

interface StepLayoutProps {
  progress: StepProgress;
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({
  progress: { step, stepCount },
  footer,
  children,
}: StepLayoutProps): ReactNode {
  const { t } = useTranslation();
  const label = t("account.onboarding.progress", { step, stepCount });
  return (
    <Screen kind="stack" footer={footer}>
      <View style={styles.progress}>
        <AppText variant="overline" color="mutedText">
          {label}
        </AppText>
        <ProgressBar label={label} fraction={step / stepCount} />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm, paddingTop: SPACING.gutter },
});
