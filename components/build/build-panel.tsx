import { MIN_SNAP_POINT_COUNT } from "@roundway/core/schemas/build-request";
import { ROUTE_MODES } from "@roundway/core/schemas/route";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { useHasSidePanel } from "@/components/routes/map-screen";
import { PanelHandle } from "@/components/routes/panel-handle";
import { CompactText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SPACING } from "@/constants/layout";
import { useBuildDraft } from "@/hooks/use-build-draft";
import type { RouteBuild } from "@/hooks/use-build-routes";
import { useDistanceField } from "@/hooks/use-distance-field";
import type { SnapEditor } from "@/hooks/use-snap-editor";
import { DistanceInput, DistancePickers } from "./distance-controls";
import { LandmarkButton } from "./landmark-picker";
import { PreferencesButton } from "./preferences-button";
import { SnapSummary } from "./snap-summary";

interface BuildPanelProps {
  build: RouteBuild;
  snapEditor: SnapEditor;
  notice: ReactNode;
  onChooseLandmark(): void;
}

export function BuildPanel({
  build,
  snapEditor,
  notice,
  onChooseLandmark,
}: BuildPanelProps): ReactNode {
  const { t } = useTranslation();
  const [draft, updateDraft] = useBuildDraft();
  const distanceField = useDistanceField();
  const hasSidePanel = useHasSidePanel();
  const [isExpanded, setIsExpanded] = useState(true);
  const hasAllControls = isExpanded || hasSidePanel;
  const isSnapMode = draft.mode === "snap";

  const submitDraft = (): void => {
    if (!isSnapMode && !distanceField.commitText()) return;
    Keyboard.dismiss();
    if (draft.mode === "landmark" && !draft.landmark) onChooseLandmark();
    else build.buildRoutes(draft);
  };

  return (
    <>
      <PanelHandle isExpanded={isExpanded} onChange={setIsExpanded} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.body}
        contentContainerStyle={styles.content}
      >
        {hasAllControls && (
          <SegmentedControl
            label={t("build.mode.label")}
            choices={ROUTE_MODES.map((value) => ({
              value,
              label: t(`build.mode.${value}`),
            }))}
            value={draft.mode}
            onChange={(mode) => updateDraft({ mode })}
          />
        )}
        {hasAllControls && draft.mode === "landmark" && (
          <LandmarkButton onPress={onChooseLandmark} />
        )}
        {isSnapMode ? (
          <SnapSummary editor={snapEditor} />
        ) : (
          <View>
            <DistanceInput field={distanceField} />
            {hasAllControls && (
              <DistancePickers onChange={distanceField.setTargetKm} />
            )}
          </View>
        )}
      </ScrollView>
      <View style={styles.footer}>
        <CompactText>{notice}</CompactText>
        <View style={styles.actions}>
          <PreferencesButton />
          <Button
            icon="map-marker-path"
            label={t(
              build.status === "idle"
                ? "build.submit"
                : `build.${build.status}`,
            )}
            isLoading={build.status !== "idle"}
            disabled={
              isSnapMode && draft.snapPoints.length < MIN_SNAP_POINT_COUNT
            }
            onPress={submitDraft}
            style={styles.submitButton}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { marginTop: SPACING.gutter },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  actions: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  submitButton: { flex: 1 },
});
