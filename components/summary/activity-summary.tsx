import { getActivityTrace } from "@roundway/core/analysis/trace";
import { getBounds, type LatLng } from "@roundway/core/geo/coordinates";
import type { Activity } from "@roundway/core/schemas/activity";
import { getLogEntry } from "@roundway/core/stats/training-log";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { MapView } from "@/components/map/map-view";
import { AppText } from "@/components/ui/app-text";
import { ACTIVITY_ICONS, IconTile } from "@/components/ui/icon";
import { LoadingState } from "@/components/ui/loading-state";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { CONTENT_COLUMN, RADIUS, SPACING } from "@/constants/layout";
import { useUser } from "@/hooks/use-account";
import { usePalette } from "@/hooks/use-app-theme";
import { useCalendar } from "@/hooks/use-calendar";
import { useTrack } from "@/hooks/use-track";
import { getActivityName } from "@/lib/history/activity-name";
import type { MapMarker } from "@/lib/map/map-scene";
import { SummaryMetrics } from "./summary-metrics";
import { TrackAnalysis } from "./track-analysis";

const MAP_HEIGHT_SHARE = 0.36;

function TraceMap({
  segments,
  cursor,
}: {
  segments: LatLng[][];
  cursor?: LatLng;
}): ReactNode {
  const { t } = useTranslation();
  const { units } = useUser();
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const positions = segments.flat();
  const markers: MapMarker[] = [
    { id: "start", kind: "start", position: positions[0] },
    { id: "finish", kind: "finish", position: positions[positions.length - 1] },
  ];
  if (cursor) markers.push({ id: "cursor", kind: "cursor", position: cursor });
  return (
    <MapView
      accessibilityLabel={t("workout.summary.mapLabel")}
      lines={segments.map((segment, index) => ({
        id: `trace-${index}`,
        positions: segment,
        color: palette.accent,
        variant: "selected",
        // Each line counts its markers from its own start.
        distanceMarkerUnits: segments.length === 1 ? units : undefined,
      }))}
      markers={markers}
      camera={{ kind: "fit", bounds: getBounds(positions) }}
      insets={{ bottom: RADIUS.sheet }}
      isInteractive={false}
      style={{ height: MAP_HEIGHT_SHARE * height, marginBottom: -RADIUS.sheet }}
    />
  );
}

interface ActivitySummaryProps {
  activity: Activity;
  /** Defaults to the activity's type. */
  title?: string;
  headerActions?: ReactNode;
  /** Placed between the metrics and the splits. */
  highlights?: ReactNode;
  footer?: ReactNode;
  onBack?(): void;
}

/** The whole screen of one activity: trace, metrics, splits and charts. */
export function ActivitySummary({
  activity,
  title,
  highlights,
  ...screenProps
}: ActivitySummaryProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const calendar = useCalendar();
  const [cursorM, setCursorM] = useState<number | null>(null);
  const track = useTrack(activity);
  const points = track.data;
  const segments = useMemo(
    () => getActivityTrace(activity.previewPolyline, points),
    [activity.previewPolyline, points],
  );

  return (
    <Screen
      {...screenProps}
      kind="stack"
      title={title ?? t(`common.activity.${activity.type}`)}
      isScrollable={false}
    >
      <ScrollView tabIndex={0}>
        {segments.length > 0 && (
          <TraceMap
            segments={segments}
            cursor={
              cursorM === null
                ? undefined
                : (points?.find(({ distanceM }) => distanceM >= cursorM) ??
                  points?.at(-1))
            }
          />
        )}
        <View style={[styles.body, { backgroundColor: palette.background }]}>
          <View style={styles.content}>
            <View style={styles.heading}>
              <IconTile name={ACTIVITY_ICONS[activity.type]} size={48} />
              <View style={styles.headingText}>
                <AppText role="heading" variant="section">
                  {getActivityName(activity)}
                </AppText>
                <AppText variant="hint" color="mutedText">
                  {calendar.formatDateTime(
                    getLogEntry(activity),
                    calendar.today,
                  )}
                </AppText>
              </View>
            </View>
            <SummaryMetrics activity={activity} />
            {highlights}
            {activity.trackChunkCount === 0 && (
              <Notice
                icon="map-marker-off-outline"
                message={t("workout.summary.noTrack")}
              />
            )}
            {points ? (
              <TrackAnalysis
                activity={activity}
                points={points}
                onCursorChange={setCursorM}
              />
            ) : track.isFetching ? (
              <LoadingState />
            ) : (
              <Notice
                tone="warning"
                icon="cloud-off-outline"
                message={t("workout.summary.trackUnavailable")}
                action={{
                  label: t("common.retry"),
                  onPress: () => track.refetch(),
                }}
              />
            )}
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: { ...CONTENT_COLUMN, gap: SPACING.gutter, padding: SPACING.gutter },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  headingText: { flex: 1 },
});
