import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { AppText } from "./app-text";
import { Button } from "./button";
import { IconTile, type IconName } from "./icon";

const SHORT_WINDOW_HEIGHT = 640;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** Fills a screen or list that has nothing to show, or that failed, and says what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <View style={styles.container}>
      <IconTile name={icon} size={isShortWindow ? 64 : 96} />
      <View style={styles.text}>
        <AppText role="heading" variant="section" isCentered>
          {title}
        </AppText>
        <AppText color="mutedText" isCentered>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.lg,
    padding: SPACING.gutter,
  },
  text: { gap: SPACING.sm, maxWidth: 320, width: "100%" },
});
