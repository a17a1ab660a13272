import { createStore } from "zustand/vanilla";

export const openSheetStore = createStore(() => ({ openCount: 0 }));

/** Counts a sheet as open until the result is called. */
export function registerOpenSheet(): () => void {
  const addToCount = (delta: number): void =>
    openSheetStore.setState(({ openCount }) => ({
      openCount: openCount + delta,
    }));
  addToCount(1);
  return () => addToCount(-1);
}
