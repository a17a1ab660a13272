import {
  isBestEffort,
  type BestKind,
} from "@roundway/core/stats/personal-bests";
import { formatDuration } from "@roundway/core/units/duration";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/app-text";
import { ListRow } from "@/components/ui/list-row";
import { useFormatter } from "@/hooks/use-account";
import { MISSING_VALUE, type Formatter } from "@/lib/i18n/formatter";

export function formatBestValue(
  kind: BestKind,
  value: number,
  formatter: Formatter,
): string {
  if (isBestEffort(kind)) return formatDuration(value);
  return (
    kind === "longest"
      ? formatter.formatDistance(value)
      : formatter.formatLength(value)
  ).text;
}

interface BestRowProps {
  kind: BestKind;
  value: number | undefined;
  hint: string;
  onPress?(): void;
}

export function BestRow({ kind, value, ...props }: BestRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const hasValue = value !== undefined;
  return (
    <ListRow
      {...props}
      icon={hasValue ? "trophy" : "flag-checkered"}
      tone={hasValue ? "warning" : "accent"}
      label={t(`training.bests.kind.${kind}`)}
      accessory={
        <AppText variant="header" color={hasValue ? "text" : "mutedText"}>
          {hasValue ? formatBestValue(kind, value, formatter) : MISSING_VALUE}
        </AppText>
      }
    />
  );
}
