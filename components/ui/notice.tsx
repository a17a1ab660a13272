import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/use-app-theme";
import { Announcement } from "./announcement";
import { AppText } from "./app-text";
import { Button } from "./button";
import { Icon, type IconName } from "./icon";

const DEFAULT_ICONS = {
  accent: "information-outline",
  warning: "alert-outline",
  error: "alert-circle-outline",
} as const;

export interface NoticeAction {
  label: string;
  onPress(): void;
}

interface NoticeProps {
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  message: string;
  action?: NoticeAction;
  /** Keeps a phone's screen reader from announcing the message. */
  isSilent?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An inline banner. Screen readers announce it when it appears. */
export function Notice({
  tone = "accent",
  icon = DEFAULT_ICONS[tone],
  message,
  action,
  isSilent,
  style,
}: NoticeProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      role={tone === "accent" ? "status" : "alert"}
      style={[
        styles.notice,
        {
          backgroundColor: palette[`${tone}Surface`],
          borderColor: `${palette[tone]}55`,
        },
        style,
      ]}
    >
      <View style={styles.content}>
        <Icon name={icon} size={20} color={tone} />
        <AppText variant="label" style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} variant="secondary" />}
      {!isSilent && <Announcement text={message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
  },
  message: { fontWeight: "500", lineHeight: 19 },
});
