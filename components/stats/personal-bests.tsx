import { BEST_EFFORT_DISTANCES_M } from "@roundway/core/analysis/best-efforts";
import type { ActivityType } from "@roundway/core/schemas/fields";
import {
  BEST_KINDS,
  getPersonalBests,
  isBestEffort,
  type PersonalBest,
} from "@roundway/core/stats/personal-bests";
import type { TrainingLog } from "@roundway/core/stats/training-log";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListSection } from "@/components/ui/list-section";
import { useFormatter } from "@/hooks/use-account";
import { useCalendar } from "@/hooks/use-calendar";
import { BestRow } from "./best-row";

export const PersonalBests = memo(function PersonalBests({
  log,
  type,
}: {
  log: TrainingLog;
  type: ActivityType;
}): ReactNode {
  const { t } = useTranslation();
  const { formatPace } = useFormatter();
  const { formatDate } = useCalendar();
  const bests = getPersonalBests(log, type);
  const getHint = ({ kind, value, entry }: PersonalBest): string => {
    const date = formatDate(entry.date, "dayMonthYear");
    return isBestEffort(kind)
      ? `${formatPace((1000 * value) / BEST_EFFORT_DISTANCES_M[kind]).text} · ${date}`
      : date;
  };
  return (
    <ListSection
      title={`${t("training.bests.title")} · ${t(`training.stats.cardTitle.${type}`)}`}
      footnote={type === "run" ? t("training.bests.footnote") : undefined}
    >
      {BEST_KINDS.filter((kind) => type === "run" || !isBestEffort(kind)).map(
        (kind) => {
          const best = bests.find((candidate) => candidate.kind === kind);
          return (
            <BestRow
              key={kind}
              kind={kind}
              value={best?.value}
              hint={best ? getHint(best) : t("training.bests.none")}
              onPress={
                best &&
                (() => router.push(`/activity/${best.entry.activity.id}`))
              }
            />
          );
        },
      )}
    </ListSection>
  );
});
