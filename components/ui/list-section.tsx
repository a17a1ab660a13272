import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { AppText } from "./app-text";
import { Card } from "./card";

interface ListSectionProps {
  title?: string;
  footnote?: string;
  /** `ListRow` and `SwitchRow` elements. */
  children: ReactNode;
}

export function ListSection({
  title,
  footnote,
  children,
}: ListSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="overline"
          color="mutedText"
          style={styles.text}
        >
          {title}
        </AppText>
      )}
      <Card isFlush>
        <View style={styles.rows}>{children}</View>
      </Card>
      {footnote !== undefined && (
        <AppText variant="hint" color="mutedText" style={styles.text}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  text: { paddingHorizontal: SPACING.xs },
  // Each row draws a divider above itself; the card clips the first one.
  rows: { marginTop: -1 },
});
