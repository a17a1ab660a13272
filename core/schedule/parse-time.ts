const TIME_PATTERN =
  /^(\d{1,2}?)\s*(?:[:.,h]?\s*([0-5]\d)|h)?\s*(?:([ap])\.?\s*m?\.?)?$/;

/** Parses a time of day such as "7", "7:30", "18.15", "0730" or "6:30 pm" to HH:MM, or to `null`. */
export function parseTimeOfDay(text: string): string | null {
  const match = TIME_PATTERN.exec(text.normalize("NFKC").trim().toLowerCase());
  if (!match) return null;
  const [, hourText, minutes = "00", meridiem] = match;
  const typedHour = Number(hourText);
  if (meridiem ? typedHour < 1 || typedHour > 12 : typedHour > 23) return null;
  const hour = meridiem
    ? (typedHour % 12) + (meridiem === "p" ? 12 : 0)
    : typedHour;
  return `${String(hour).padStart(2, "0")}:${minutes}`;
}
