/** A larger lead is a wrong device clock, whose edits would otherwise block all later ones. */
const MAX_CLOCK_LEAD_MS = 5 * 60_000;

/**
 * Returns the effective `updatedAt` of an edit, which wins if that is later than `storedAt`. An edit
 * without a time, or with one far in the future, gets the earliest winning time from now on.
 */
export function resolveUpdatedAt(
  editedAt: string | undefined,
  storedAt: string | undefined,
  nowMs: number,
): string {
  if (editedAt && Date.parse(editedAt) <= nowMs + MAX_CLOCK_LEAD_MS) {
    return editedAt;
  }
  const storedMs = storedAt ? Date.parse(storedAt) : 0;
  return new Date(Math.max(nowMs, storedMs + 1)).toISOString();
}
