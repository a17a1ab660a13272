import type { CoachSettings } from "@roundway/core/schemas/coach-settings";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { RoundButton } from "@/components/ui/round-button";
import { PRIMARY_BUTTON_HEIGHT, SPACING } from "@/constants/layout";
import { DARK_THEME } from "@/constants/theme";
import { useAccount, useUser } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-runtime";
import { getCoachPreviewText } from "@/lib/speech-text/prompt-text";

/** Shows a sample prompt. The first press speaks it, and each later press speaks the next sample. */
export function CoachPreview({
  settings,
}: {
  settings: CoachSettings;
}): ReactNode {
  const { t } = useTranslation();
  const { announcer } = useAccount();
  const { speechOutput } = useServices();
  const { units, defaultActivity } = useUser();
  const [playCount, setPlayCount] = useState(0);
  const getSampleText = (index: number): string =>
    getCoachPreviewText(settings, { units, activity: defaultActivity }, index);

  function playSample(): void {
    announcer.speakPreview(getSampleText(playCount));
    setPlayCount(playCount + 1);
  }

  return (
    <ThemeProvider theme={DARK_THEME}>
      <Card style={styles.card}>
        <View style={styles.text}>
          <AppText variant="overline" color="accent">
            {t("workout.coach.preview")}
          </AppText>
          <AppText testID="coach-sample" variant="row">
            {getSampleText(Math.max(0, playCount - 1))}
          </AppText>
        </View>
        {speechOutput && (
          <RoundButton
            variant="accent"
            size={PRIMARY_BUTTON_HEIGHT}
            icon="play"
            label={t("workout.coach.playPreview")}
            onPress={playSample}
          />
        )}
      </Card>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1, gap: SPACING.xs },
});
