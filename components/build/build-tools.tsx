import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MapPill } from "@/components/routes/map-pill";
import { RoundButton } from "@/components/ui/round-button";
import { SPACING } from "@/constants/layout";
import { useUser } from "@/hooks/use-account";
import { useBuildDraft } from "@/hooks/use-build-draft";
import type { SnapEditor } from "@/hooks/use-snap-editor";
import { useStartRoute } from "@/hooks/use-start-route";
import { formatTargetPace } from "@/lib/forms/pace-input";

/** The way to a workout without a route, and one removable pill per setting that has no control in the panel. */
export function BuildPills(): ReactNode {
  const { t } = useTranslation();
  const { units } = useUser();
  const [{ activity, mode, customStart, targetPaceSecPerKm }, updateDraft] =
    useBuildDraft();
  const startRoute = useStartRoute();
  const startProps = {
    icon: "play",
    label: t("build.startWithoutRoute"),
    onPress: () => startRoute(null),
  } as const;
  if (mode === "snap") return <RoundButton {...startProps} />;
  return (
    <>
      {customStart ? (
        <View style={styles.row}>
          <RoundButton {...startProps} />
          <MapPill
            isRemovable
            icon="map-marker"
            label={
              customStart.name
                ? t("build.start.named", { name: customStart.name })
                : t("build.start.pinned")
            }
            onPress={() => updateDraft({ customStart: null })}
          />
        </View>
      ) : (
        <MapPill {...startProps} />
      )}
      {targetPaceSecPerKm !== null && (
        <MapPill
          isRemovable
          icon="speedometer"
          label={t("build.targetPace", {
            pace: formatTargetPace(targetPaceSecPerKm, activity, units).text,
          })}
          onPress={() => updateDraft({ targetPaceSecPerKm: null })}
        />
      )}
    </>
  );
}

export function SnapTools({ editor }: { editor: SnapEditor }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {editor.canUndo && (
        <RoundButton
          icon="undo-variant"
          label={t("build.snap.undo")}
          onPress={editor.undoEdit}
        />
      )}
      {editor.displayedPoints.length > 0 && (
        <RoundButton
          icon="trash-can-outline"
          label={t("build.snap.clear")}
          onPress={editor.clearPoints}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm, maxWidth: "100%" },
});
