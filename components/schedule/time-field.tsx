import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import type { FieldProps } from "@/components/ui/field";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { usePalette } from "@/hooks/use-app-theme";
import { useCalendar } from "@/hooks/use-calendar";

/** The picker needs a date. No time zone changed its clocks on this one. */
const REFERENCE_DATE = "2020-01-15";

export interface TimeFieldProps extends FieldProps {
  value: string;
  onChangeText(text: string): void;
}

/** The system's time picker. `value` is HH:MM. */
export function TimeField({
  label,
  value,
  onChangeText,
}: TimeFieldProps): ReactNode {
  const palette = usePalette();
  const { formatTime, uses24HourClock } = useCalendar();
  const pickerProps = {
    mode: "time" as const,
    value: parseISO(`${REFERENCE_DATE}T${value}`),
    onValueChange: (_: unknown, time: Date) =>
      onChangeText(lightFormat(time, "HH:mm")),
  };
  return (
    <ListSection>
      {Platform.OS === "android" ? (
        <ListRow
          icon="clock-outline"
          label={label}
          value={formatTime(value)}
          onPress={() =>
            DateTimePickerAndroid.open({
              ...pickerProps,
              is24Hour: uses24HourClock,
            })
          }
        />
      ) : (
        <ListRow
          icon="clock-outline"
          label={label}
          accessory={
            <DateTimePicker
              {...pickerProps}
              display="compact"
              accentColor={palette.accent}
            />
          }
        />
      )}
    </ListSection>
  );
}
