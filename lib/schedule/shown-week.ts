import type { LocalDate } from "@roundway/core/stats/calendar";
import { createStore } from "zustand/vanilla";

/** A date in the week that the Schedule shows, or `null` to follow today. The editor and reminders set it too. */
export const shownWeekStore = createStore<{ date: LocalDate | null }>(() => ({
  date: null,
}));

export function showWeekOf(date: LocalDate | null): void {
  shownWeekStore.setState({ date });
}
