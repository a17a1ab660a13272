import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useServices } from "./use-runtime";

/** Returns the clock's time, renewed every `intervalMs` while the app is visible. */
export function useClockTime(intervalMs: number): number {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());
  useEffect(() => {
    const timer = setInterval(() => {
      if (AppState.currentState !== "background") setTimeMs(clock.getTimeMs());
    }, intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return timeMs;
}
