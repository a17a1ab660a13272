import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { SPACING } from "@/constants/layout";
import { AppText } from "./app-text";

interface GroupHeadingProps {
  title: string;
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

/** The heading of a group of cards, with a muted `detail` at the far end. */
export function GroupHeading({
  title,
  detail,
  style,
}: GroupHeadingProps): ReactNode {
  return (
    <View style={[styles.heading, style]}>
      <AppText role="heading" variant="header">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="hint" color="mutedText">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
