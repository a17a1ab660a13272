import { MAX_SNAP_POINT_COUNT } from "@roundway/core/schemas/route";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { SPACING } from "@/constants/layout";
import { useFormatter } from "@/hooks/use-account";
import { usePalette } from "@/hooks/use-app-theme";
import { useBuildDraft } from "@/hooks/use-build-draft";
import type { SnapEditor } from "@/hooks/use-snap-editor";
import { DistanceRow, MAX_DISTANCE_FONT_SCALE } from "./distance-row";

const HINTS_BY_POINT_COUNT: Partial<
  Record<number, "hintFirst" | "hintSecond" | "hintFull">
> = {
  0: "hintFirst",
  1: "hintSecond",
  [MAX_SNAP_POINT_COUNT]: "hintFull",
};

/** Its height stays the same from tap to tap, because a change would move the map under the finger. */
export function SnapSummary({
  editor: { route, displayedPoints, isUpdating },
}: {
  editor: SnapEditor;
}): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatDistance, formatLength } = useFormatter();
  const [draft] = useBuildDraft();
  const distance = formatDistance((route?.actualKm ?? 0) * 1000);
  const activity = t(`common.activity.${draft.activity}`);
  const max = MAX_SNAP_POINT_COUNT;
  return (
    <View style={styles.summary}>
      <DistanceRow
        accessory={
          isUpdating && (
            <ActivityIndicator
              accessibilityLabel={t("common.loading")}
              color={palette.accent}
            />
          )
        }
        caption={
          route
            ? t("build.snap.climb", {
                activity,
                climb: formatLength(route.climbM).text,
              })
            : t("build.snap.pointCount", {
                activity,
                count: displayedPoints.length,
                max,
              })
        }
      >
        <AppText
          role="status"
          aria-live="polite"
          aria-label={`${t("build.distance.label")}: ${distance.text}`}
          variant="display"
          color={route ? "text" : "mutedText"}
          maxFontSizeMultiplier={MAX_DISTANCE_FONT_SCALE}
        >
          {distance.value}
        </AppText>
      </DistanceRow>
      <View style={styles.hint}>
        <Icon name="gesture-tap" size={18} color="accent" />
        <AppText variant="hint">
          {t(
            `build.snap.${HINTS_BY_POINT_COUNT[displayedPoints.length] ?? "hintEdit"}`,
            { max },
          )}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  hint: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
