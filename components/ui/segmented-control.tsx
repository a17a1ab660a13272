import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { usePalette } from "@/hooks/use-app-theme";
import { AppText } from "./app-text";
import type { ChoiceGroupProps } from "./choice";
import { Icon } from "./icon";
import { Radio } from "./radio";

const TRACK_INSET = 3;

export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactNode {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        { backgroundColor: palette.insetSurface, borderColor: palette.divider },
      ]}
    >
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        const color = isSelected ? "accent" : "mutedText";
        return (
          <Radio
            key={choice.label}
            isSelected={isSelected}
            onSelect={() => onChange(choice.value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.face,
                isSelected && {
                  backgroundColor: palette.raisedSurface,
                  borderColor: palette.border,
                },
              ]}
            >
              {choice.icon && (
                <Icon name={choice.icon} size={18} color={color} />
              )}
              <AppText variant="label" color={color} isCentered>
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
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  segment: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    padding: TRACK_INSET,
  },
  face: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.button - TRACK_INSET,
    borderWidth: 1,
    borderColor: "transparent",
  },
});
