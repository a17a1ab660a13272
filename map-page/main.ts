import {
  MIN_TILE_ZOOM,
  TILE_ZOOM_OFFSET,
} from "@roundway/core/tiles/tile-schema";
import * as L from "leaflet";
import type { MapSettings, MapViewport } from "@/lib/map/map-messages";
import { BaseLayer } from "./base-map/base-layer";
import { HostTileSource } from "./base-map/host-tile-source";
import { CameraController, ZOOM_STEP } from "./camera-controller";
import { sendToHost, subscribeToHost } from "./host-channel";
import { LineOverlay } from "./overlays/line-overlay";
import { MarkerOverlay } from "./overlays/marker-overlay";
import { subscribeToPresses } from "./press-gestures";

const MIN_ZOOM = MIN_TILE_ZOOM + TILE_ZOOM_OFFSET;
const MAX_ZOOM = 19;

const container = document.getElementById("map")!;
const credit = document.getElementById("credit")!;
const rootStyle = document.documentElement.style;
const map = L.map(container, {
  center: [0, 0],
  zoom: MIN_ZOOM,
  minZoom: MIN_ZOOM,
  maxZoom: MAX_ZOOM,
  zoomSnap: ZOOM_STEP,
  zoomControl: false,
  attributionControl: false,
  bounceAtZoomLimits: false,
  boxZoom: false,
  tapHold: false,
  renderer: L.svg({ padding: 0.5 }),
});
const tileSource = new HostTileSource();
const camera = new CameraController(map);
const lines = new LineOverlay(map);
const markers = new MarkerOverlay(map);
let baseLayer: BaseLayer | undefined;
let isMoving = false;

/** Mirrors the view and the drawing progress in `data-` attributes of the container. */
function publishStatus(): void {
  if (!baseLayer) return;
  const { paintedCount, isBusy } = baseLayer.getProgress();
  const { lat, lng } = map.getCenter();
  Object.assign(container.dataset, {
    lat,
    lng,
    zoom: map.getZoom(),
    tileCount: paintedCount,
    idle: !isBusy && !isMoving && !camera.isZooming,
  });
}

function applySettings({
  colors,
  creditText,
  isInteractive,
  hasPressHandler,
}: MapSettings): void {
  for (const [name, value] of Object.entries(colors)) {
    if (typeof value === "string") rootStyle.setProperty(`--${name}`, value);
  }
  baseLayer ??= new BaseLayer(tileSource, colors, map.getZoom())
    .on("paint", publishStatus)
    .addTo(map);
  baseLayer.updateStyle({ colors });
  credit.textContent = creditText;
  container.inert = !isInteractive;
  if (hasPressHandler) map.doubleClickZoom.disable();
  else map.doubleClickZoom.enable();
}

function applyViewport(viewport: MapViewport): void {
  for (const [side, size] of Object.entries(viewport.insets)) {
    rootStyle.setProperty(`--inset-${side}`, `${size}px`);
  }
  camera.setViewport(viewport);
}

map.on("zoomanim", ({ zoom }) => baseLayer?.updateStyle({ zoom }));
map.on("zoomend", () => baseLayer?.updateStyle({ zoom: map.getZoom() }));
map.on("movestart moveend", ({ type }) => {
  isMoving = type === "movestart";
  publishStatus();
});
credit.addEventListener("click", () => sendToHost({ type: "creditPress" }));
subscribeToPresses(
  map,
  ({ latlng, layerPoint }) =>
    sendToHost({
      type: "press",
      position: latlng.wrap(),
      lineId: lines.findPressedLineId(layerPoint),
    }),
  (position) => sendToHost({ type: "longPress", position }),
);
subscribeToHost((message) => {
  switch (message.type) {
    case "settings":
      applySettings(message.settings);
      break;
    case "viewport":
      applyViewport(message.viewport);
      break;
    case "lines":
      lines.setLines(message.lines);
      break;
    case "markers":
      markers.setMarkers(message.markers);
      break;
    case "tile":
      tileSource.receiveTile(message.requestId, message.parts);
      break;
    case "reloadTiles":
      baseLayer?.reloadTiles();
      break;
  }
  publishStatus();
});
sendToHost({ type: "ready" });
