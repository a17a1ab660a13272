import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStore } from "@/lib/platform/storage";

/** An object that stays on this device, such as a draft or a group of switches. */
export interface StoredSettings<Values> {
  store: StoreApi<Values>;
  /** Applies `patch` at once and rejects if it cannot be stored. */
  updateValues(patch: Partial<Values>): Promise<void>;
}

export async function loadStoredSettings<Values extends object>(
  keyValueStore: KeyValueStore,
  key: string,
  defaults: Values,
): Promise<StoredSettings<Values>> {
  const storedValues: Partial<Values> = JSON.parse(
    (await keyValueStore.getItem(key)) ?? "{}",
  );
  const store = createStore<Values>(() => ({ ...defaults, ...storedValues }));
  return {
    store,
    updateValues(patch) {
      store.setState(patch);
      return keyValueStore.setItem(key, JSON.stringify(store.getState()));
    },
  };
}
