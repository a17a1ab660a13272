/** Formats a duration as M:SS or H:MM:SS. It rounds first, so the seconds never read 60. */
export function formatDuration(durationSec: number): string {
  const totalSec = Math.max(0, Math.round(durationSec));
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = String(totalSec % 60).padStart(2, "0");
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, "0")}:${seconds}`
    : `${minutes}:${seconds}`;
}
