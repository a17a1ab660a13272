import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/use-app-theme";
import { AppText } from "./app-text";

export function LoadingState({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        accessibilityLabel={t("common.loading")}
        size="large"
        color={palette.accent}
      />
      {message !== undefined && <AppText color="mutedText">{message}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.lg,
  },
});
