import { parseTimeSpan, selectCopies } from "@roundway/core/health/duplicates";
import type { Activity } from "@roundway/core/schemas/activity";
import type { DeletedSpan } from "@roundway/core/schemas/sync";
import { getLogEntry } from "@roundway/core/stats/training-log";
import type { AccountData } from "@/lib/account/account-data";

function listImportedCopyIds(
  records: readonly Activity[],
  spans: readonly DeletedSpan[],
): string[] {
  if (spans.length === 0) return [];
  const imports = records.filter(({ source }) => source === "healthImport");
  return selectCopies(imports.map(getLogEntry), spans.map(parseTimeSpan)).map(
    ({ activity }) => activity.id,
  );
}

/** Deletes an activity with the imports that it hides, which would otherwise take its place. */
export async function deleteActivity(
  { activities }: AccountData,
  { id, startedAt, endedAt }: Activity,
): Promise<void> {
  const span = { startedAt, endedAt };
  const { records } = activities.store.getState();
  for (const copyId of listImportedCopyIds(records, [span]))
    if (copyId !== id) await activities.deleteRecord(copyId);
  await activities.deleteRecord(id, span);
}

/** Deletes the copies of a deleted activity that a device imported before it received that deletion. Returns its disposer. */
export function trackDeletedCopies({ activities }: AccountData): () => void {
  return activities.store.subscribe(({ records, deletedSpans }, previous) => {
    if (records === previous.records && deletedSpans === previous.deletedSpans)
      return;
    for (const copyId of listImportedCopyIds(records, deletedSpans))
      activities.deleteRecord(copyId).catch(console.warn);
  });
}
