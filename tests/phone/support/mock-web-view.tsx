import { getBounds } from "@roundway/core/geo/coordinates";
import { listTiles } from "@roundway/core/tiles/tile-grid";
import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { View } from "react-native";
import { device } from "./device";

const TILE_ZOOM = 12;

/** Acts as a map page that loads and requests one tile, and records the messages that it is sent. */
export function MockWebView({ ref, accessibilityLabel, onMessage }: any) {
  useImperativeHandle(ref, () => ({
    postMessage: (json: string) => device.mapMessages.push(JSON.parse(json)),
  }));
  const sendMessage = useEffectEvent((message: object) =>
    onMessage({ nativeEvent: { data: JSON.stringify(message) } }),
  );
  useEffect(() => {
    const [address] = listTiles(getBounds([device.position]), TILE_ZOOM);
    sendMessage({ type: "ready" });
    // A page loads after its host's effects have run.
    queueMicrotask(() =>
      sendMessage({ type: "requestTile", requestId: 0, address }),
    );
  }, []);
  return <View accessibilityLabel={accessibilityLabel} />;
}
