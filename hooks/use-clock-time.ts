import { useEffect, useState } from "react";
import { useServices } from "./use-runtime";

/** Returns the clock's time, renewed every `intervalMs`. */
export function useClockTime(intervalMs: number): number {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(clock.getTimeMs()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return timeMs;
}
