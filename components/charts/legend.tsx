import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { SPACING } from "@/constants/layout";

export function Legend({
  entries,
}: {
  entries: readonly { label: string; color: string }[];
}): ReactNode {
  return (
    <View style={styles.legend}>
      {entries.map(({ label, color }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <AppText variant="caption" color="mutedText">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  entry: { flexDirection: "row", alignItems: "center", gap: 5 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
