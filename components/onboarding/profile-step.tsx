import { zodResolver } from "@hookform/resolvers/zod";
import type { Profile } from "@roundway/core/schemas/user";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  PreferenceFields,
  type Preferences,
} from "@/components/account/preference-fields";
import { ProfileFields } from "@/components/account/profile-fields";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { createProfileFormSchema } from "@/lib/forms/profile-form";
import { StepLayout, type StepProgress } from "./step-layout";

export function ProfileStep({
  progress,
  onDone,
}: {
  progress: StepProgress;
  onDone(profile: Profile): void;
}): ReactNode {
  const { t } = useTranslation();
  const [preferences, setPreferences] = useState<Preferences>({
    units: "km",
    defaultActivity: "run",
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createProfileFormSchema(preferences.units)),
    defaultValues: { displayName: "", weight: "" },
  });
  const submitProfile = handleSubmit((values) =>
    onDone({ ...values, ...preferences }),
  );
  return (
    <StepLayout
      progress={progress}
      footer={<Button label={t("common.continue")} onPress={submitProfile} />}
    >
      <View>
        <AppText role="heading" variant="title">
          {t("account.onboarding.profileTitle")}
        </AppText>
        <AppText color="mutedText">
          {t("account.onboarding.profileMessage")}
        </AppText>
      </View>
      <PreferenceFields
        values={preferences}
        onChange={(patch) => setPreferences({ ...preferences, ...patch })}
      />
      <ProfileFields
        control={control}
        units={preferences.units}
        onSubmit={submitProfile}
      />
    </StepLayout>
  );
}
