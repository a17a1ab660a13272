import { onTestFinished, vi } from "vitest";

/** Keeps each timeout of `delayMs` that the current test starts from firing, and collects its callback. */
export function suspendTimeouts(delayMs: number) {
  const callbacks: (() => void)[] = [];
  const scheduleTimeout = setTimeout;
  const timeoutSpy = vi
    .spyOn(globalThis, "setTimeout")
    .mockImplementation((callback, requestedMs, ...parameters) => {
      if (requestedMs !== delayMs)
        return scheduleTimeout(callback, requestedMs, ...parameters);
      callbacks.push(() => callback(...parameters));
      return scheduleTimeout(() => {}, delayMs);
    });
  onTestFinished(() => timeoutSpy.mockRestore());
  return callbacks;
}
