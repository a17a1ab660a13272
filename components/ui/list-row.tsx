import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import { SPACING } from "@/constants/layout";
import { COMPACT_FONT_SCALE } from "@/constants/typography";
import { usePalette } from "@/hooks/use-app-theme";
import { useFontScale } from "@/hooks/use-font-scale";
import { AppText } from "./app-text";
import { Icon, IconTile, type IconName } from "./icon";
import { Touchable } from "./touchable";

interface RowContentProps {
  icon?: IconName;
  label: string;
  hint?: string;
  tone?: "accent" | "warning" | "error";
}

function RowContent({
  icon,
  label,
  hint,
  tone,
  value,
  children,
}: RowContentProps & { value?: string; children: ReactNode }): ReactNode {
  const isStacked = useFontScale() > COMPACT_FONT_SCALE;
  const valueText = value !== undefined && (
    <AppText color="mutedText" style={!isStacked && styles.value}>
      {value}
    </AppText>
  );
  return (
    <View style={[styles.row, { borderTopColor: usePalette().divider }]}>
      {icon && <IconTile name={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="row" color={tone === "error" ? "error" : "text"}>
          {label}
        </AppText>
        {isStacked && valueText}
        {hint !== undefined && (
          <AppText variant="hint" color="mutedText">
            {hint}
          </AppText>
        )}
      </View>
      {!isStacked && valueText}
      {children}
    </View>
  );
}

interface ListRowProps extends RowContentProps {
  value?: string;
  /** Replaces the chevron; `null` shows nothing. Only a row without `onPress` may hold a control here. */
  accessory?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  onPress,
  accessory = onPress && <Icon name="chevron-right" color="mutedText" />,
  ...props
}: ListRowProps): ReactNode {
  const content = <RowContent {...props}>{accessory}</RowContent>;
  return onPress ? (
    <Touchable onPress={() => onPress()}>{content}</Touchable>
  ) : (
    content
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row toggles on touch; assistive technology sees only the switch. */
export function SwitchRow({
  value,
  onChange,
  disabled,
  ...props
}: SwitchRowProps): ReactNode {
  return (
    <RowContent {...props}>
      <Touchable
        role="none"
        aria-hidden
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={StyleSheet.absoluteFill}
      />
      <Switch
        // The native switch ignores `aria-label`.
        accessibilityLabel={props.label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
      />
    </RowContent>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 58,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderTopWidth: 1,
  },
  text: { flex: 1, gap: 1 },
  value: { maxWidth: "40%", textAlign: "right" },
});
