import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountSection } from "@/components/settings/account-section";
import { HealthSection } from "@/components/settings/health-section";
import { NotificationsSection } from "@/components/settings/notifications-section";
import { PermissionsSection } from "@/components/settings/permissions-section";
import { ProfileSection } from "@/components/settings/profile-section";
import { SignOutSection } from "@/components/settings/sign-out-section";
import { WorkoutSection } from "@/components/settings/workout-section";
import { AppText } from "@/components/ui/app-text";
import { Screen } from "@/components/ui/screen";

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t("common.tabs.settings")}>
      <ProfileSection />
      <WorkoutSection />
      <HealthSection />
      <NotificationsSection />
      <PermissionsSection />
      <AccountSection />
      <SignOutSection />
      <AppText variant="caption" color="mutedText" isCentered>
        {t("account.settings.version", {
          version: Constants.expoConfig?.version ?? "",
        })}
      </AppText>
    </Screen>
  );
}
