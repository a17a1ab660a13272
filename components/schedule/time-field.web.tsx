import { parseTimeOfDay } from "@roundway/core/schedule/parse-time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "@/components/ui/text-field";
import { useCalendar } from "@/hooks/use-calendar";
import type { TimeFieldProps } from "./time-field";

/** The system's time picker has no browser version, so the time is typed. */
export function TimeField(props: TimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useCalendar();
  const time = parseTimeOfDay(props.value);
  return (
    <TextField
      {...props}
      selectTextOnFocus
      hint={
        time === null
          ? t("schedule.editor.timeError")
          : t("schedule.editor.timeUnderstood", { time: formatTime(time) })
      }
    />
  );
}
