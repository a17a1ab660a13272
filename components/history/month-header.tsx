import type { ActivityType } from "@roundway/core/schemas/fields";
import { getTotals } from "@roundway/core/stats/totals";
import type { TrainingLog } from "@roundway/core/stats/training-log";
import type { ReactNode } from "react";
import { GroupHeading } from "@/components/ui/group-heading";
import { useFormatter } from "@/hooks/use-account";
import { usePalette } from "@/hooks/use-app-theme";
import { formatGoalAmount } from "@/lib/goals/goal-text";

interface MonthHeaderProps {
  title: string;
  entries: TrainingLog;
  activityType: ActivityType | null;
}

export function MonthHeader({
  title,
  entries,
  activityType,
}: MonthHeaderProps): ReactNode {
  const palette = usePalette();
  const { formatDistance, units } = useFormatter();
  const { activityCount, distanceM } = getTotals(entries);
  const count = formatGoalAmount(
    { kind: "count", activityType },
    activityCount,
    units,
  );
  return (
    <GroupHeading
      title={title}
      detail={`${count.text} · ${formatDistance(distanceM, 1).text}`}
      style={{ backgroundColor: palette.background, paddingVertical: 10 }}
    />
  );
}
