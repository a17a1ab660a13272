import type { LatLng } from "@roundway/core/geo/coordinates";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BuildNotice } from "@/components/build/build-notice";
import { BuildPanel } from "@/components/build/build-panel";
import { BuildPills, SnapTools } from "@/components/build/build-tools";
import { LandmarkSheet } from "@/components/build/landmark-picker";
import { StartSheet } from "@/components/build/start-sheet";
import { MapPill } from "@/components/routes/map-pill";
import { MapScreen } from "@/components/routes/map-screen";
import { RoundButton } from "@/components/ui/round-button";
import { TOUCH_TARGET_SIZE } from "@/constants/layout";
import { useBuildCamera } from "@/hooks/use-build-camera";
import { useBuildDraft } from "@/hooks/use-build-draft";
import { useBuildRoutes } from "@/hooks/use-build-routes";
import { useBuildScene } from "@/hooks/use-build-scene";
import { useCurrentFix } from "@/hooks/use-location";
import { useServices } from "@/hooks/use-runtime";
import { useSnapEditor } from "@/hooks/use-snap-editor";

export default function BuildScreen(): ReactNode {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const [draft, updateDraft] = useBuildDraft();
  const position = useCurrentFix();
  const build = useBuildRoutes(draft, position);
  const snapEditor = useSnapEditor();
  const scene = useBuildScene(position, snapEditor);
  const { camera, centerOnStart } = useBuildCamera(position);
  const [picker, setPicker] = useState<
    "landmark" | "start" | "startOnMap" | null
  >(null);
  const start = draft.customStart ?? position;

  const closePicker = (): void => setPicker(null);
  const chooseStart = (): void => setPicker("start");
  const chooseLandmark = (): void => setPicker("landmark");
  const pinStart = (customStart: LatLng): void => {
    playHaptic?.("light");
    updateDraft({ customStart });
    closePicker();
  };
  const returnToPosition = (): void => {
    updateDraft({ customStart: null });
    centerOnStart();
  };

  return (
    <MapScreen
      kind="tab"
      maxPanelShare={0.75}
      controlInsets={{ top: TOUCH_TARGET_SIZE }}
      map={{
        accessibilityLabel: t("build.map"),
        camera,
        onLongPress: pinStart,
        ...scene,
        ...(picker === "startOnMap" && { onPress: pinStart }),
      }}
      leadingControls={
        picker === "startOnMap" ? (
          <MapPill
            isRemovable
            icon="gesture-tap"
            label={t("build.start.picking")}
            onPress={closePicker}
          />
        ) : (
          <BuildPills />
        )
      }
      trailingControls={
        <>
          {position && (
            <RoundButton
              icon="crosshairs-gps"
              label={t("build.showPosition")}
              onPress={returnToPosition}
            />
          )}
          {draft.mode === "snap" ? (
            <SnapTools editor={snapEditor} />
          ) : (
            <RoundButton
              icon="map-marker-plus-outline"
              label={t("build.start.change")}
              onPress={chooseStart}
            />
          )}
        </>
      }
    >
      <BuildPanel
        build={build}
        snapEditor={snapEditor}
        onChooseLandmark={chooseLandmark}
        notice={
          picker !== "startOnMap" && (
            <BuildNotice
              build={build}
              snapEditor={snapEditor}
              start={start}
              onChooseStart={chooseStart}
              onChooseLandmark={chooseLandmark}
            />
          )
        }
      />
      {picker === "landmark" && (
        <LandmarkSheet origin={start} onClose={closePicker} />
      )}
      {picker === "start" && (
        <StartSheet
          origin={start}
          onPickOnMap={() => setPicker("startOnMap")}
          onClose={closePicker}
        />
      )}
    </MapScreen>
  );
}
