import { persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Clock } from "@/lib/platform/services";

interface ClockState {
  /** The lead over real time. */
  offsetMs: number;
  frozenAtMs: number | null;
}

/** A clock that runs in real time between jumps, and keeps its setting through a reload. */
export interface DevClock extends Clock {
  store: StoreApi<ClockState>;
  setTime(timeMs: number): void;
  advanceTime(durationMs: number): void;
  /** A frozen clock moves only by `setTime` and `advanceTime`. */
  setFrozen(isFrozen: boolean): void;
}

export function createDevClock(): DevClock {
  const store = createStore(
    persist<ClockState>(() => ({ offsetMs: 0, frozenAtMs: null }), {
      name: "dev/clock",
    }),
  );

  function getTimeMs(): number {
    const { offsetMs, frozenAtMs } = store.getState();
    return frozenAtMs ?? Date.now() + offsetMs;
  }

  function setTime(
    timeMs: number,
    isFrozen = store.getState().frozenAtMs !== null,
  ): void {
    store.setState({
      offsetMs: timeMs - Date.now(),
      frozenAtMs: isFrozen ? timeMs : null,
    });
  }

  return {
    store,
    getTimeMs,
    setTime,
    advanceTime: (durationMs) => setTime(getTimeMs() + durationMs),
    setFrozen: (isFrozen) => setTime(getTimeMs(), isFrozen),
  };
}
