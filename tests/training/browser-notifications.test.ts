import { afterEach, expect, test, vi } from "vitest";
import { createBrowserNotifications } from "@/lib/platform/browser/notifications";

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test("a browser without the Notification API has no service", () => {
  expect(createBrowserNotifications()).toBeNull();
});

test("a reminder 40 days ahead appears once at its time, unless it is cancelled", async () => {
  const shownTitles: string[] = [];
  vi.useFakeTimers({ now: 0 });
  vi.stubGlobal(
    "Notification",
    class extends EventTarget {
      constructor(title: string) {
        super();
        shownTitles.push(title);
      }
    },
  );
  const service = createBrowserNotifications()!;
  const timeMs = 40 * 86_400_000;
  for (const id of ["kept", "cancelled"])
    await service.scheduleReminder({
      id,
      timeMs,
      title: id,
      body: "",
      date: "1970-02-10",
    });
  await service.cancelReminder("cancelled");

  vi.setSystemTime(timeMs - 3000);
  vi.advanceTimersByTime(2000);
  expect(shownTitles).toEqual([]);
  vi.advanceTimersByTime(5000);
  expect(shownTitles).toEqual(["kept"]);
  expect(vi.getTimerCount()).toBe(0);
});
