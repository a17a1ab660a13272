import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import type { TextVariant } from "@/constants/typography";
import type { Quantity } from "@/lib/i18n/formatter";
import { AppText } from "./app-text";

interface MetricProps {
  label: string;
  quantity: Quantity;
  variant?: TextVariant;
  style?: StyleProp<ViewStyle>;
}

/** A heavy numeral with its unit, above a caption. Its accessible name is "label: value unit". */
export function Metric({
  label,
  quantity,
  variant = "section",
  style,
}: MetricProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${quantity.text}`}
      style={style}
    >
      <AppText variant={variant} style={styles.value}>
        {quantity.value}
        {quantity.unit !== "" && (
          <AppText
            variant="label"
            color="mutedText"
            style={styles.unit}
          >{` ${quantity.unit}`}</AppText>
        )}
      </AppText>
      <AppText variant="caption" color="mutedText">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { fontWeight: "800" },
  unit: { letterSpacing: 0 },
});
