import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { usePalette } from "@/hooks/use-app-theme";
import { AppText } from "./app-text";
import type { ChoiceGroupProps } from "./choice";
import { Icon } from "./icon";
import { Radio } from "./radio";

/** A wrapping row of chips for presets and filters. `value` may match none of them. */
export function ChipGroup<Value>({
  label,
  choices,
  value,
  onChange,
  isStretched,
}: ChoiceGroupProps<Value> & { isStretched?: boolean }): ReactNode {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        const color = isSelected ? "accent" : "text";
        return (
          <Radio
            key={choice.label}
            isSelected={isSelected}
            onSelect={() => onChange(choice.value)}
            style={[styles.target, isStretched && styles.stretched]}
          >
            <View
              style={[
                styles.chip,
                {
                  backgroundColor: isSelected
                    ? palette.accentSurface
                    : palette.surface,
                  borderColor: isSelected ? palette.accent : palette.border,
                },
              ]}
            >
              {choice.icon && (
                <Icon name={choice.icon} size={16} color={color} />
              )}
              <AppText variant="label" color={color}>
                {choice.label}
              </AppText>
            </View>
          </Radio>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    justifyContent: "center",
  },
  stretched: { flexGrow: 1 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
