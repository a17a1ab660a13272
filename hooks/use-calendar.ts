import { getLocalDate, type LocalDate } from "@roundway/core/stats/calendar";
import { useCallback, useMemo, useSyncExternalStore } from "react";
import {
  createDateFormatter,
  type DateFormatter,
} from "@/lib/i18n/date-formatter";
import type { Services } from "@/lib/platform/services";
import { useServices } from "./use-runtime";

const DATE_POLL_INTERVAL_MS = 30_000;

export interface Calendar extends DateFormatter {
  today: LocalDate;
}

/** `Intl` formats are slow to create, so every component shares one formatter. */
const formatterCache = new WeakMap<Services, DateFormatter>();

function getDateFormatter(services: Services): DateFormatter {
  const formatter =
    formatterCache.get(services) ??
    createDateFormatter(services.getCalendarPreferences());
  formatterCache.set(services, formatter);
  return formatter;
}

/** Returns the device's date formats and today's date, which follows midnight and a change of time zone. */
export function useCalendar(): Calendar {
  const services = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, DATE_POLL_INTERVAL_MS);
      const unsubscribe = services.subscribeToForeground(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [services],
  );
  const today = useSyncExternalStore(subscribe, () =>
    getLocalDate(services.clock.getTimeMs()),
  );
  return useMemo(
    () => ({ ...getDateFormatter(services), today }),
    [services, today],
  );
}
