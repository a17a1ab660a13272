import { expect, type Page } from "@playwright/test";
import type { TileAddress } from "@roundway/core/tiles/tile-grid";
import { MAP_PAGE_HTML } from "../../generated/map-page";
import { MapBridge, type MapState } from "../../lib/map/map-bridge";
import type { MapEvent } from "../../lib/map/map-messages";
import { EMPTY_MAP_STATE } from "../../tests/support/map-state";

/**
 * Opens the map page without the app, behind the real bridge. Messages travel as they do in
 * react-native-webview on Android, which the browser build does not exercise.
 */
export async function openMapPage(
  page: Page,
  readTile: (address: TileAddress) => Promise<Uint8Array | null>,
  initialState: Partial<MapState> = {},
) {
  const events: MapEvent[] = [];
  const bridge = new MapBridge();
  const container = page.locator("#map");
  let state = { ...EMPTY_MAP_STATE, ...initialState };
  bridge.connectHost({
    postMessage: (json) =>
      void page
        .evaluate(
          (data) =>
            document.dispatchEvent(new MessageEvent("message", { data })),
          json,
        )
        // A tile can arrive after the test has closed the page.
        .catch(() => {}),
    isInBackground: () => false,
    loadTile: async (address) =>
      [await readTile(address)].filter((tile) => tile !== null),
    onEvent: (event) => events.push(event),
  });
  bridge.setState(state);
  await page.exposeFunction("postToHost", (json: string) =>
    bridge.receiveMessage(json),
  );
  await page.evaluate(
    "window.ReactNativeWebView = { postMessage: postToHost }",
  );
  await page.setContent(MAP_PAGE_HTML);

  const waitUntilIdle = () =>
    expect(container).toHaveAttribute("data-idle", "true");
  await waitUntilIdle();
  return {
    container,
    events,
    waitUntilIdle,
    async updateState(changes: Partial<MapState>) {
      bridge.setState((state = { ...state, ...changes }));
      await waitUntilIdle();
    },
  };
}
