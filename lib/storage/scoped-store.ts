import type { KeyValueStore } from "@/lib/platform/storage";

/** Returns a view of `store` that holds only the keys under `scope`. */
export function createScopedStore(
  store: KeyValueStore,
  scope: string,
): KeyValueStore {
  const prefix = `${scope}/`;
  return {
    getItem: (key) => store.getItem(prefix + key),
    setItem: (key, value) => store.setItem(prefix + key, value),
    removeItem: (key) => store.removeItem(prefix + key),
    getAllKeys: async () =>
      (await store.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
