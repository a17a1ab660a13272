import type { SyncedRecord } from "@roundway/core/schemas/sync";
import { showErrorToast, showToast } from "@/lib/feedback/toast";
import { i18n } from "@/lib/i18n/i18n";
import type { Collection } from "@/lib/sync/collection";

/** Deletes a record that nothing refers to. A deletion is final, so Undo restores it under `restoredId`. */
export function deleteWithUndo<Item extends SyncedRecord>(
  collection: Collection<Item>,
  record: Item,
  restoredId: string,
  message: string,
): void {
  const restoreRecord = (): void =>
    void collection
      .saveRecord({ ...record, id: restoredId })
      .catch(showErrorToast);
  collection
    .deleteRecord(record.id)
    .then(
      () =>
        showToast({
          message,
          action: { label: i18n.t("common.undo"), onPress: restoreRecord },
        }),
      showErrorToast,
    );
}
