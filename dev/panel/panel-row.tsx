import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";

export function PanelRow({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <AppText variant="caption" color="mutedText" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexGrow: 1, flexShrink: 1, flexBasis: 380 },
  label: { width: 64, flexShrink: 0, padding: 4 },
  controls: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    gap: 4,
  },
});
