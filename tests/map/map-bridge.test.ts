import type { LatLng } from "@roundway/core/geo/coordinates";
import { decodePolyline, encodePolyline } from "@roundway/core/geo/polyline";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { MapBridge } from "@/lib/map/map-bridge";
import type { HostMessage, PageMessage } from "@/lib/map/map-messages";
import { EMPTY_MAP_STATE } from "../support/map-state";

const ADDRESS = { z: 14, x: 1, y: 2 };

function connectBridge(loadTile = async (): Promise<Uint8Array[]> => []) {
  const messages: HostMessage[] = [];
  const app = { isInBackground: false };
  const bridge = new MapBridge();
  bridge.connectHost({
    postMessage: (json) => messages.push(JSON.parse(json)),
    loadTile,
    isInBackground: () => app.isInBackground,
    onEvent() {},
  });
  const sendFromPage = (message: PageMessage) =>
    bridge.receiveMessage(JSON.stringify(message));
  sendFromPage({ type: "ready" });
  const setTrail = (positions: LatLng[] | null) =>
    bridge.setState({
      ...structuredClone(EMPTY_MAP_STATE),
      lines: positions ? [{ id: "trail", color: "red", positions }] : [],
    });
  return { app, bridge, messages, sendFromPage, setTrail };
}

test("a ten-hour trail grows by a short message", () => {
  const { messages, setTrail } = connectBridge();
  const trail = Array.from({ length: 36_000 }, (_, index) => ({
    lat: index / 1e4,
    lng: 0,
  }));
  setTrail(trail);
  messages.length = 0;
  trail.push({ lat: 4, lng: 0 });
  setTrail(trail);
  setTrail([...trail, { lat: 5, lng: 0 }]);
  expect(messages).toMatchObject([
    { lines: [{ keptCount: 36_000 }] },
    { lines: [{ keptCount: 36_001 }] },
  ]);
  expect(JSON.stringify(messages).length).toBeLessThan(300);
});

test("changes made in the background are sent together afterwards", () => {
  const { app, bridge, messages, setTrail } = connectBridge();
  const trail = [1, 2, 3].map((lat) => ({ lat, lng: 0 }));
  setTrail(trail.slice(0, 1));
  messages.length = 0;
  app.isInBackground = true;
  setTrail(trail.slice(0, 2));
  setTrail(trail);
  app.isInBackground = false;
  bridge.sendChanges();
  expect(messages).toMatchObject([
    {
      lines: [{ keptCount: 1, addedPolyline: encodePolyline(trail.slice(1)) }],
    },
  ]);
});

test("an equal state sends nothing", () => {
  const { messages, setTrail } = connectBridge();
  setTrail([{ lat: 1, lng: 2 }]);
  messages.length = 0;
  setTrail([{ lat: 1, lng: 2 }]);
  expect(messages).toEqual([]);
});

test("updates reproduce a line that grows, shrinks, changes and disappears", () => {
  const position = fc.record({ lat: fc.nat(1), lng: fc.nat(1) });
  const trails = fc.array(fc.option(fc.array(position, { maxLength: 4 })));
  fc.assert(
    fc.property(trails, (expectedTrails) => {
      const { messages, setTrail } = connectBridge();
      let pageTrail: LatLng[] = [];
      for (const expectedTrail of expectedTrails) {
        setTrail(expectedTrail);
        for (const message of messages.splice(0)) {
          if (message.type !== "lines") continue;
          pageTrail = message.lines.flatMap(({ keptCount, addedPolyline }) => [
            ...pageTrail.slice(0, keptCount),
            ...decodePolyline(addedPolyline),
          ]);
        }
        expect(pageTrail).toEqual(expectedTrail ?? []);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("a reloaded page receives the whole state and no reply meant for the old page", async () => {
  const { messages, sendFromPage, setTrail } = connectBridge();
  setTrail([{ lat: 1, lng: 2 }]);
  const initialMessages = messages.splice(0);
  sendFromPage({ type: "requestTile", requestId: 7, address: ADDRESS });
  sendFromPage({ type: "ready" });
  sendFromPage({ type: "requestTile", requestId: 0, address: ADDRESS });
  await expect
    .poll(() => messages)
    .toEqual([...initialMessages, { type: "tile", requestId: 0, parts: [] }]);
});

test("a failed tile is reported as failed, not as empty", async () => {
  const { messages, sendFromPage } = connectBridge(
    vi.fn().mockRejectedValue(new Error("offline")),
  );
  sendFromPage({ type: "requestTile", requestId: 0, address: ADDRESS });
  await expect
    .poll(() => messages)
    .toEqual([{ type: "tile", requestId: 0, parts: null }]);
});
