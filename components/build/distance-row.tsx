import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { SPACING } from "@/constants/layout";
import { useFormatter } from "@/hooks/use-account";
import { ActivityToggle } from "./activity-toggle";

export const MAX_DISTANCE_FONT_SCALE = 1.2;

interface DistanceRowProps {
  /** The large number. */
  children: ReactNode;
  accessory: ReactNode;
  caption: string;
}

export function DistanceRow({
  children,
  accessory,
  caption,
}: DistanceRowProps): ReactNode {
  const { getUnitLabel } = useFormatter();
  return (
    <View style={styles.row}>
      <View style={styles.distance}>
        <View style={styles.quantity}>
          {children}
          <View style={styles.suffix}>
            <AppText
              variant="header"
              color="mutedText"
              maxFontSizeMultiplier={MAX_DISTANCE_FONT_SCALE}
            >
              {getUnitLabel("distance")}
            </AppText>
            {accessory}
          </View>
        </View>
        <AppText variant="hint" color="mutedText">
          {caption}
        </AppText>
      </View>
      <ActivityToggle />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  distance: { flex: 1 },
  quantity: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: SPACING.xs,
    marginRight: SPACING.xs,
    overflow: "hidden",
  },
  suffix: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
});
