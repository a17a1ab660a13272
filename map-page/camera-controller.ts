import { clamp } from "@roundway/core/math/numbers";
import * as L from "leaflet";
import type { MapViewport } from "@/lib/map/map-messages";
import type { MapCamera, MapInsets } from "@/lib/map/map-scene";
import { sendToHost } from "./host-channel";
import { GLIDE_DURATION_MS, isMotionAllowed } from "./motion";

export const ZOOM_STEP = 0.125;
const DEFAULT_ZOOMS = { center: 15, follow: 16.5 };
const MAX_FIT_ZOOM = 17.5;
/** Keeps markers on the edge of fitted bounds in view. */
const FIT_PADDING = 28;
const MIN_FIT_SIZE = 48;

/** Moves the map to the app's camera, within the area that the insets leave visible. */
export class CameraController {
  isZooming = false;
  private viewport: MapViewport | undefined;
  private hasPositionedMap = false;
  private hasUserPanned = false;
  private hasUserZoomed = false;

  private hasPendingMove = false;

  constructor(private readonly map: L.Map) {
    const container = map.getContainer();
    const handleUserZoom = (): void => {
      this.hasUserZoomed = true;
    };
    map.on("dragstart", () => {
      this.hasUserPanned = true;
      this.hasPendingMove = false;
      sendToHost({ type: "userPan" });
    });
    map.on("dblclick", handleUserZoom);
    container.addEventListener("wheel", handleUserZoom, { passive: true });
    container.addEventListener("pointerdown", ({ isPrimary }) => {
      if (!isPrimary) handleUserZoom();
    });
    // Leaflet ignores `setView` while it zooms, so a move waits for the zoom to end.
    map.on("zoomstart", () => (this.isZooming = true));
    map.on("zoomend", () => {
      this.isZooming = false;
      if (this.hasPendingMove) queueMicrotask(() => this.moveMap(true));
    });
    new ResizeObserver(() => {
      if (!this.isVisible()) return;
      map.invalidateSize();
      if (this.hasPendingMove || !this.isUnderUserControl())
        this.moveMap(false);
    }).observe(container);
  }

  setViewport(viewport: MapViewport): void {
    const previous = this.viewport?.camera;
    const { camera } = viewport;
    this.viewport = viewport;
    const isSameRequest =
      camera?.kind === "follow" && previous?.kind === "follow"
        ? camera.requestId === previous.requestId &&
          camera.zoom === previous.zoom
        : JSON.stringify(camera) === JSON.stringify(previous);
    if (!isSameRequest) this.hasUserPanned = this.hasUserZoomed = false;
    if (!this.isUnderUserControl()) this.moveMap(true);
  }

  private isVisible(): boolean {
    const { clientWidth, clientHeight } = this.map.getContainer();
    return clientWidth > 0 && clientHeight > 0;
  }

  private isUnderUserControl(): boolean {
    return (
      this.hasUserPanned ||
      (this.hasUserZoomed && this.viewport?.camera?.kind !== "follow")
    );
  }

  private moveMap(isAnimated: boolean): void {
    if (!this.viewport?.camera) return;
    this.hasPendingMove = this.isZooming || !this.isVisible();
    if (this.hasPendingMove) return;
    const { map } = this;
    const { camera, insets } = this.viewport;
    // The bounds of no positions are infinite.
    if (camera.kind === "fit" && !camera.bounds.every(Number.isFinite)) return;
    map.invalidateSize();
    const { target, zoom } = this.getTarget(camera, insets);
    const offset = L.point(
      insets.right - insets.left,
      insets.bottom - insets.top,
    ).divideBy(2);
    const center = map.unproject(
      target.multiplyBy(2 ** zoom).add(offset),
      zoom,
    );
    const animate =
      isAnimated &&
      this.hasPositionedMap &&
      isMotionAllowed() &&
      map.getBounds().pad(0.5).contains(center);
    this.hasPositionedMap = true;
    // An animated zoom starts on the next frame, after the messages that are already queued.
    this.isZooming = zoom !== map.getZoom();
    map.setView(center, zoom, {
      animate,
      ...(camera.kind === "follow" && { duration: GLIDE_DURATION_MS / 1000 }),
    });
  }

  /** Returns the camera's zoom and its centre in the pixel coordinates of zoom 0. */
  private getTarget(
    camera: MapCamera,
    insets: MapInsets,
  ): { target: L.Point; zoom: number } {
    const { map } = this;
    const limitZoom = (zoom: number): number =>
      clamp(
        Math.floor(zoom / ZOOM_STEP) * ZOOM_STEP,
        map.getMinZoom(),
        map.getMaxZoom(),
      );
    if (camera.kind !== "fit") {
      return {
        target: map.project(camera.position, 0),
        zoom: limitZoom(
          this.hasUserZoomed
            ? map.getZoom()
            : (camera.zoom ?? DEFAULT_ZOOMS[camera.kind]),
        ),
      };
    }
    const [west, south, east, north] = camera.bounds;
    const extent = L.bounds(
      map.project([north, west], 0),
      map.project([south, east], 0),
    );
    const getScale = (axis: "x" | "y", insetSum: number): number =>
      Math.max(MIN_FIT_SIZE, map.getSize()[axis] - insetSum - 2 * FIT_PADDING) /
      extent.getSize()[axis];
    const scale = Math.min(
      getScale("x", insets.left + insets.right),
      getScale("y", insets.top + insets.bottom),
    );
    return {
      target: extent.getCenter(),
      zoom: limitZoom(Math.min(MAX_FIT_ZOOM, Math.log2(scale))),
    };
  }
}
