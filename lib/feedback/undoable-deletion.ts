import { createStore } from "zustand/vanilla";
import { i18n } from "@/lib/i18n/i18n";
import { showErrorToast, showToast } from "./toast";

/** The ids of the records whose deletion can still be undone. Lists hide them. */
export const pendingDeletionStore = createStore<{ ids: readonly string[] }>(
  () => ({ ids: [] }),
);

/** Shows `message` with an Undo button, and calls `deleteRecord` unless that button is pressed. */
export function deleteWithUndo(
  id: string,
  message: string,
  deleteRecord: () => Promise<void>,
): void {
  const removeId = (): void =>
    pendingDeletionStore.setState(({ ids }) => ({
      ids: ids.filter((other) => other !== id),
    }));
  if (pendingDeletionStore.getState().ids.includes(id)) return;
  pendingDeletionStore.setState(({ ids }) => ({ ids: [...ids, id] }));
  showToast({
    message,
    action: { label: i18n.t("common.undo"), onPress: removeId },
    onExpire: () => void deleteRecord().catch(showErrorToast).finally(removeId),
  });
}
