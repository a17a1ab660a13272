import Slider from "@react-native-community/slider";
import type { Units } from "@roundway/core/schemas/user";
import { bisectCenter } from "d3-array";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { ChipGroup } from "@/components/ui/chip-group";
import { Icon } from "@/components/ui/icon";
import { SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { TEXT_VARIANTS } from "@/constants/typography";
import { useUser } from "@/hooks/use-account";
import { usePalette } from "@/hooks/use-app-theme";
import { useBuildDraft } from "@/hooks/use-build-draft";
import type { DistanceField } from "@/hooks/use-distance-field";
import { useEstimateDuration } from "@/hooks/use-estimate-duration";
import { formatApproximateDuration } from "@/lib/i18n/formatter";
import {
  formatTargetDistance,
  getSliderTargetsKm,
  getTargetPresets,
} from "@/lib/route-builder/target-distance";
import { DistanceRow, MAX_DISTANCE_FONT_SCALE } from "./distance-row";

const MAX_TEXT_LENGTH = 12;

export function DistanceInput({ field }: { field: DistanceField }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [{ activity, targetKm }] = useBuildDraft();
  const estimateDurationSec = useEstimateDuration();
  return (
    <View>
      <DistanceRow
        accessory={<Icon name="pencil-outline" size={16} color="mutedText" />}
        caption={t("build.distance.estimate", {
          activity: t(`common.activity.${activity}`),
          duration: formatApproximateDuration(
            estimateDurationSec({ activity, actualKm: targetKm, climbM: 0 }),
          ).text,
        })}
      >
        {/* This invisible copy of the text positions the unit. */}
        <AppText
          aria-hidden
          variant="display"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_DISTANCE_FONT_SCALE}
          style={styles.sizer}
        >
          {field.text.trim() || "0"}
        </AppText>
        <TextInput
          aria-label={t("build.distance.label")}
          inputMode="decimal"
          autoComplete="off"
          enterKeyHint="done"
          selectTextOnFocus
          maxLength={MAX_TEXT_LENGTH}
          maxFontSizeMultiplier={MAX_DISTANCE_FONT_SCALE}
          value={field.text}
          onChangeText={field.changeText}
          onBlur={field.commitText}
          cursorColor={palette.accent}
          style={[
            styles.input,
            {
              color: field.errorMessage ? palette.error : palette.text,
              outlineColor: palette.accent,
            },
          ]}
        />
      </DistanceRow>
      {field.errorMessage && (
        <AppText role="alert" variant="hint" color="error">
          {field.errorMessage}
        </AppText>
      )}
    </View>
  );
}

interface DistanceSliderProps {
  targetKm: number;
  units: Units;
  onChange(targetKm: number): void;
}

/** Memoised, because in a browser the slider misses its own position if it renders again during its first layout. */
const DistanceSlider = memo(function DistanceSlider({
  targetKm,
  units,
  onChange,
}: DistanceSliderProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const targetsKm = getSliderTargetsKm(units);
  const stepIndex = bisectCenter(targetsKm, targetKm);
  return (
    <Slider
      aria-label={t("build.distance.slider")}
      aria-valuemin={0}
      aria-valuemax={targetsKm.length - 1}
      aria-valuenow={stepIndex}
      aria-valuetext={formatTargetDistance(targetKm, units).text}
      // A phone's screen reader would speak the step index as a percentage; it has the input and the chips.
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
      minimumValue={0}
      maximumValue={targetsKm.length - 1}
      step={1}
      value={stepIndex}
      // An echo of `value` must not round a typed distance to its step.
      onValueChange={(index) =>
        index === stepIndex || onChange(targetsKm[Math.round(index)])
      }
      tapToSeek
      minimumTrackTintColor={palette.accent}
      maximumTrackTintColor={palette.border}
      thumbTintColor={palette.accent}
      style={styles.slider}
    />
  );
});

export function DistancePickers({
  onChange,
}: Pick<DistanceSliderProps, "onChange">): ReactNode {
  const { t } = useTranslation();
  const { units } = useUser();
  const [{ activity, targetKm }] = useBuildDraft();
  return (
    <View>
      <DistanceSlider targetKm={targetKm} units={units} onChange={onChange} />
      <ChipGroup
        label={t("build.distance.presets")}
        choices={getTargetPresets(activity, units)}
        value={targetKm}
        onChange={onChange}
        isStretched
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sizer: { opacity: 0, flexShrink: 0 },
  // The size must not follow the text: Android selects all text again on a layout.
  input: {
    ...TEXT_VARIANTS.display,
    position: "absolute",
    width: "100%",
    height: "100%",
    zIndex: 1,
    padding: 0,
    borderRadius: SPACING.xs,
    outlineOffset: -1,
    includeFontPadding: false,
    fontVariant: ["tabular-nums"],
  },
  slider: { height: TOUCH_TARGET_SIZE },
});
