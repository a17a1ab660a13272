import type { Activity } from "@roundway/core/schemas/activity";
import { getNewBests, isBestEffort } from "@roundway/core/stats/personal-bests";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListSection } from "@/components/ui/list-section";
import { useFormatter } from "@/hooks/use-account";
import { useTrainingLog } from "@/hooks/use-training-log";
import { BestRow, formatBestValue } from "./best-row";

/** The personal bests that `activity` set at its time, if any. */
export function NewBests({ activity }: { activity: Activity }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const log = useTrainingLog(activity);
  const bests = useMemo(() => getNewBests(log, activity), [log, activity]);
  if (bests.length === 0) return null;
  return (
    <ListSection title={t("training.bests.new", { count: bests.length })}>
      {bests.map(({ kind, value, previousValue }) => (
        <BestRow
          key={kind}
          kind={kind}
          value={value}
          hint={
            previousValue === null
              ? t("training.bests.first")
              : t(
                  isBestEffort(kind)
                    ? "training.bests.faster"
                    : "training.bests.more",
                  {
                    difference: formatBestValue(
                      kind,
                      Math.abs(value - previousValue),
                      formatter,
                    ),
                  },
                )
          }
        />
      ))}
    </ListSection>
  );
}
