import { expect, test, vi } from "vitest";
import { alignFixTimes } from "@/lib/location/align-fix-times";
import type { TrackingHandler } from "@/lib/platform/location";
import { createTestServices } from "../support/test-device";
import { WorkoutDevice } from "../workout/workout-device";

test.each([-300, 300])(
  "a run is recorded and guided when the receiver's time is %i s from the device's",
  async (skewSec) => {
    const device = await WorkoutDevice.openDevice();
    const { location, clock } = device.services;
    device.services.location = alignFixTimes(
      {
        ...location,
        setTrackingHandler: (handler) =>
          location.setTrackingHandler((fixes) =>
            handler(
              fixes.map((fix) => ({
                ...fix,
                timeMs: fix.timeMs + 1000 * skewSec,
              })),
            ),
          ),
      },
      clock,
    );
    await device.restartApp();
    await device.startRun();
    for (let second = 0; second < 600; second++) await device.advanceTime(1);
    expect(device.metrics.movingSec).toBe(600);
    expect(Math.abs(device.metrics.distanceM - 1800)).toBeLessThan(20);
    expect(device.spokenTexts).toContainEqual(
      expect.stringContaining("In 30 metres"),
    );
  },
);

test("a cached fix, a late batch and a backlog keep their times", async () => {
  const { location } = await createTestServices();
  const handleFixes = vi.fn();
  let deliverFixes!: TrackingHandler;
  let nowSec = 0;
  alignFixTimes(
    { ...location, setTrackingHandler: (handler) => (deliverFixes = handler) },
    { getTimeMs: () => 1000 * nowSec },
  ).setTrackingHandler(handleFixes);

  const deliveries = [
    ...[600, 601, 602, 603, 604].map((receivedSec) => [receivedSec, 0]),
    [605, 605],
    [630, 606, 607, 608],
    ...[609, 610, 611, 612, 613].map((fixSec) => [631, fixSec]),
  ];
  for (const [receivedSec, ...fixTimesSec] of deliveries) {
    nowSec = receivedSec;
    const fixes = fixTimesSec.map((timeSec) => ({ timeMs: 1000 * timeSec }));
    await deliverFixes(fixes as Parameters<TrackingHandler>[0]);
    expect(handleFixes).toHaveBeenLastCalledWith(fixes);
  }
});
