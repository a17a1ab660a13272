import { hideTraceEnds } from "@roundway/core/analysis/hide-trace-ends";
import { getElevationSeries } from "@roundway/core/analysis/series";
import { getActivityTrace } from "@roundway/core/analysis/trace";
import type { Activity } from "@roundway/core/schemas/activity";
import { getLogEntry } from "@roundway/core/stats/training-log";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ShareImageSheet } from "@/components/share/share-image-sheet";
import { ACTIVITY_ICONS } from "@/components/ui/icon";
import { SwitchRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { RoundButton } from "@/components/ui/round-button";
import { useFormatter } from "@/hooks/use-account";
import { useCalendar } from "@/hooks/use-calendar";
import { useTrack } from "@/hooks/use-track";
import { listShareMetrics } from "@/lib/history/activity-figures";
import { getActivityName } from "@/lib/history/activity-name";

function ActivityImageSheet({
  activity,
  onClose,
}: {
  activity: Activity;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDate } = useCalendar();
  const { data: points } = useTrack(activity);
  const [hidesEnds, setHidesEnds] = useState(true);
  const fullTrace = useMemo(
    () => getActivityTrace(activity.previewPolyline, points),
    [activity.previewPolyline, points],
  );
  const trace = useMemo(
    () => (hidesEnds ? hideTraceEnds(fullTrace) : fullTrace),
    [fullTrace, hidesEnds],
  );
  return (
    <ShareImageSheet
      onClose={onClose}
      content={{
        title: getActivityName(activity),
        subtitle: formatDate(getLogEntry(activity).date, "full"),
        icon: ACTIVITY_ICONS[activity.type],
        trace,
        elevations: getElevationSeries(points ?? []).map(({ value }) => value),
        stats: listShareMetrics(activity, formatter),
      }}
    >
      {fullTrace.length > 0 && (
        <ListSection>
          <SwitchRow
            label={t("training.history.hideEnds")}
            hint={t("training.history.hideEndsHint")}
            value={hidesEnds}
            onChange={setHidesEnds}
          />
        </ListSection>
      )}
    </ShareImageSheet>
  );
}

export function ShareActivityButton({
  activity,
}: {
  activity: Activity;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RoundButton
        variant="plain"
        icon="share-variant"
        label={t("training.history.share")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActivityImageSheet
          activity={activity}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
