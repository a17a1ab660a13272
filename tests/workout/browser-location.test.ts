import { afterEach, expect, test, vi } from "vitest";

afterEach(() => void vi.unstubAllGlobals());

/** Loads the adapter in a browser whose permission state stays `prompt`, and whose position request fails with `code`. */
async function loadAdapter(code: number) {
  const geolocation = {
    getCurrentPosition: (_, reportError) =>
      reportError({ code, PERMISSION_DENIED: 1 }),
    watchPosition: vi.fn(() => 7),
    clearWatch: vi.fn(),
  };
  vi.stubGlobal("navigator", {
    geolocation,
    permissions: { query: async () => ({ state: "prompt" }) },
  });
  vi.resetModules();
  const { browserLocation } = await import("@/lib/platform/browser/location");
  expect((await browserLocation.getAccess()).level).toBe("undetermined");
  await browserLocation.requestForegroundAccess();
  return { browserLocation, geolocation };
}

test("tracks with one watch after a grant for this visit, also before the first position", async () => {
  const { browserLocation, geolocation } = await loadAdapter(2);
  expect((await browserLocation.getAccess()).level).toBe("whileUsing");
  await browserLocation.startTracking();
  await browserLocation.startTracking();
  await browserLocation.stopTracking();
  expect(geolocation.watchPosition).toHaveBeenCalledOnce();
  expect(geolocation.clearWatch).toHaveBeenCalledWith(7);
});

test("refuses to track after a denial", async () => {
  const { browserLocation } = await loadAdapter(1);
  await expect(browserLocation.startTracking()).rejects.toThrow("permission");
});
