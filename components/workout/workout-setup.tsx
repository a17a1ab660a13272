import { getTargetPaceSecPerKm } from "@roundway/core/coach/coach";
import {
  getBounds,
  getDistanceM,
  type LatLng,
} from "@roundway/core/geo/coordinates";
import { decodePolyline } from "@roundway/core/geo/polyline";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LocationNotice } from "@/components/map/location-notice";
import { ActivityPicker } from "@/components/ui/activity-picker";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Metric } from "@/components/ui/metric";
import { Notice } from "@/components/ui/notice";
import { BackButton } from "@/components/ui/back-button";
import { SPACING } from "@/constants/layout";
import { useAccount, useFormatter } from "@/hooks/use-account";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useGpsReadiness } from "@/hooks/use-gps-readiness";
import { useServices } from "@/hooks/use-runtime";
import {
  showTrackingError,
  useCoachSettings,
  useWorkoutPreferences,
} from "@/hooks/use-workout";
import { useWorkoutExit } from "@/hooks/use-workout-exit";
import { requestConfirmation } from "@/lib/feedback/confirmation";
import { formatTargetPace } from "@/lib/forms/pace-input";
import { createQuantity } from "@/lib/i18n/formatter";
import type { MapMarker } from "@/lib/map/map-scene";
import { navigateBack } from "@/lib/navigation/navigate-back";
import type { WorkoutPlan } from "@/lib/workout/preferences";
import { createPositionMarker } from "@/lib/workout/workout-map-scene";
import { GpsBadge } from "./gps-badge";
import { PANEL_BUTTON_STYLE, WorkoutLayout } from "./workout-layout";
import { WorkoutOptions } from "./workout-options";

const DISTANT_ROUTE_M = 500;

function StartButton({
  plan,
  isDisabled,
}: {
  plan: WorkoutPlan;
  isDisabled: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { workout, workoutDraft } = useAccount();
  const hasBackgroundTracking =
    useServices().location.requestBackgroundAccess !== null;
  const [{ hasSeenBatteryNote }, updatePreferences] = useWorkoutPreferences();
  const start = useMutation({
    mutationFn: () => workout.startWorkout(plan),
    onSuccess: () =>
      workoutDraft.updateValues({ plan: null }).catch(console.warn),
    onError: showTrackingError,
  });

  async function handlePress(): Promise<void> {
    if (!hasSeenBatteryNote) {
      const isConfirmed = await requestConfirmation({
        title: t(
          hasBackgroundTracking
            ? "workout.ready.batteryTitle"
            : "account.onboarding.browserTitle",
        ),
        message: t(
          hasBackgroundTracking
            ? "workout.ready.batteryMessage"
            : "account.onboarding.browserMessage",
        ),
        confirmLabel: t("workout.ready.batteryConfirm"),
        cancelLabel: t("common.notNow"),
      });
      if (!isConfirmed) return;
      updatePreferences({ hasSeenBatteryNote: true });
    }
    start.mutate();
  }

  return (
    <Button
      icon="play"
      label={t(`workout.ready.start.${plan.activity}`)}
      disabled={isDisabled}
      isLoading={start.isPending}
      onPress={handlePress}
      style={PANEL_BUTTON_STYLE}
    />
  );
}

function PlanMetrics({
  route,
  activity,
  targetPaceSecPerKm,
}: WorkoutPlan): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const coach = useCoachSettings();
  const paceSecPerKm =
    targetPaceSecPerKm ?? getTargetPaceSecPerKm(coach, activity);
  const target = formatTargetPace(paceSecPerKm, activity, formatter.units);
  if (!route) {
    return (
      <AppText variant="hint" color="mutedText">
        {t(
          coach.enabled ? "workout.ready.freeWithCoach" : "workout.ready.free",
          { target: target.text },
        )}
      </AppText>
    );
  }
  return (
    <View style={styles.row}>
      <Metric
        label={t("workout.metric.distance")}
        quantity={formatter.formatDistance(route.actualKm * 1000, 1)}
      />
      <Metric
        label={t("workout.metric.climb")}
        quantity={formatter.formatLength(route.climbM)}
      />
      <Metric
        label={t("workout.metric.target")}
        quantity={
          coach.enabled ? target : createQuantity(t("workout.ready.coachOff"))
        }
      />
    </View>
  );
}

function RouteDistanceNotice({
  position,
  line,
}: {
  position: LatLng;
  line: readonly LatLng[];
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const distanceM = line.reduce(
    (minM, vertex) => Math.min(minM, getDistanceM(position, vertex)),
    Infinity,
  );
  if (distanceM < DISTANT_ROUTE_M) return null;
  return (
    <Notice
      icon="map-marker-distance"
      message={t("workout.ready.farFromRoute", {
        distance: formatter.formatDistance(distanceM, 1).text,
      })}
    />
  );
}

/** Shows the plan and the GPS readiness before the start. */
export function WorkoutSetup({ plan }: { plan: WorkoutPlan }): ReactNode {
  const { t } = useTranslation();
  const { routeColors } = useAppTheme();
  const { map } = useAccount();
  const leaveSetup = useWorkoutExit(navigateBack);
  const { status, fix } = useGpsReadiness();
  const [activity, setActivity] = useState(plan.activity);
  const { route } = plan;
  const positions = useMemo(
    () => route && decodePolyline(route.polyline),
    [route],
  );
  useEffect(() => {
    if (route) map.cacheStartedRoute(route.polyline);
  }, [map, route]);

  const markers: MapMarker[] = [];
  if (positions)
    markers.push({ id: "start", kind: "start", position: positions[0] });
  if (fix) markers.push(createPositionMarker(fix));
  return (
    <WorkoutLayout
      map={{
        lines: positions
          ? [
              {
                id: "route",
                positions,
                color: routeColors[0],
                variant: "selected",
                hasArrows: true,
              },
            ]
          : [],
        markers,
        camera: positions
          ? { kind: "fit", bounds: getBounds(positions) }
          : fix && { kind: "follow", position: fix },
      }}
      leftTool={<BackButton onPress={leaveSetup} />}
      rightTools={<WorkoutOptions />}
      notices={
        <>
          <LocationNotice purpose="workout" />
          {status === "weak" && (
            <Notice tone="warning" message={t("workout.ready.waitHint")} />
          )}
          {status === "ready" && fix && positions && (
            <RouteDistanceNotice position={fix} line={positions} />
          )}
        </>
      }
      controls={
        <StartButton
          plan={{ ...plan, activity }}
          isDisabled={status === "off" || status === "approximate"}
        />
      }
    >
      <View style={styles.content}>
        <View style={styles.heading}>
          <View role="status">
            <GpsBadge status={status} />
          </View>
          <AppText role="heading" variant="title" numberOfLines={2}>
            {route?.name ?? t(`workout.free.${activity}`)}
          </AppText>
        </View>
        {!route && <ActivityPicker value={activity} onChange={setActivity} />}
        <PlanMetrics {...plan} activity={activity} />
      </View>
    </WorkoutLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    padding: SPACING.gutter,
    paddingBottom: SPACING.xs,
  },
  heading: { alignItems: "flex-start", gap: SPACING.sm },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: SPACING.md,
  },
});
