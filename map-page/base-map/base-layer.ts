import Point from "@mapbox/point-geometry";
import {
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  TILE_ZOOM_OFFSET,
} from "@roundway/core/tiles/tile-schema";
import * as L from "leaflet";
import {
  Labelers,
  paint,
  TileCache,
  toIndex,
  View,
  type PaintRule,
  type PreparedTile,
  type TileSource,
} from "protomaps-leaflet";
import type { MapColors } from "@/constants/map-colors";
import { createLabelRules } from "./label-rules";
import { createPaintRules, type StyleContext } from "./paint-rules";

const TILE_SIZE = 256;
const DATA_TILE_SIZE = TILE_SIZE * 2 ** TILE_ZOOM_OFFSET;
/** Each canvas overlaps its neighbours, which hides the seams between scaled tiles. */
const TILE_OVERLAP = 1;
/** Features this far outside a tile are drawn too, since their strokes can reach it. */
const PAINT_MARGIN = 20;
const MAX_LABELLED_TILE_COUNT = 64;
/** A tile that fails to load is replaced by an ancestor up to this many zooms lower. */
const MAX_FALLBACK_DEPTH = 3;
const RETRY_DELAY_MS = 5000;
const PAINT_BUDGET_MS = 12;

interface DisplayTile {
  coords: L.Coords;
  canvas: HTMLCanvasElement;
  /** Tells Leaflet that the tile can be shown; cleared by the first paint. */
  reportReady?: () => void;
  data?: PreparedTile;
  isFallback?: boolean;
}

interface TileStyle extends StyleContext {
  paintRules: PaintRule[];
  labelers: Labelers;
}

/**
 * Draws vector tiles with the renderer of protomaps-leaflet. Its own layer loads by URL and
 * stretches bitmaps between whole zooms; this one repaints, so labels stay sharp and keep their size.
 */
export class BaseLayer extends L.GridLayer {
  private readonly tiles = new Map<HTMLElement, DisplayTile>();
  private readonly paintQueue = new Set<DisplayTile>();
  private readonly measuringContext = document
    .createElement("canvas")
    .getContext("2d")!;
  private tileCache: TileCache;
  private style: TileStyle;
  private paintTimer: number | undefined;

  constructor(
    private readonly source: TileSource,
    colors: MapColors,
    zoom: number,
  ) {
    super({ updateWhenZooming: false, updateWhenIdle: false, keepBuffer: 1 });
    this.tileCache = new TileCache(source, DATA_TILE_SIZE);
    this.style = this.createStyle(colors, zoom);
    this.on("tileunload", ({ tile: element }) => {
      const tile = this.tiles.get(element)!;
      this.tiles.delete(element);
      this.paintQueue.delete(tile);
      // WebKit limits total canvas memory and frees a detached canvas late.
      tile.canvas.width = 0;
    });
  }

  /** Repaints for other colours or another zoom. */
  updateStyle({
    colors = this.style.colors,
    zoom = this.style.zoom,
  }: Partial<Pick<StyleContext, "colors" | "zoom">>): void {
    const hasSameColors =
      JSON.stringify(colors) === JSON.stringify(this.style.colors);
    if (hasSameColors && zoom === this.style.zoom) return;
    this.style = this.createStyle(colors, zoom);
    this.repaintTiles(() => true);
  }

  /** Requests the tiles in view again. Each keeps its picture until the reply arrives. */
  reloadTiles(): void {
    this.tileCache = new TileCache(this.source, DATA_TILE_SIZE);
    // A new style discards the labels of the old data.
    this.style = this.createStyle(this.style.colors, this.style.zoom);
    for (const tile of this.listCurrentTiles()) void this.loadTile(tile);
  }

  /** Returns how many tiles show map data, and whether any is still loading or waiting to be painted. */
  getProgress(): { paintedCount: number; isBusy: boolean } {
    const tiles = this.listCurrentTiles();
    return {
      paintedCount: tiles.filter(
        (tile) => !tile.reportReady && tile.data?.data.size,
      ).length,
      isBusy:
        this.paintQueue.size > 0 || tiles.some((tile) => tile.reportReady),
    };
  }

  protected override createTile(
    coords: L.Coords,
    done: L.DoneCallback,
  ): HTMLElement {
    const element = L.DomUtil.create("div");
    const canvas = L.DomUtil.create("canvas", "", element);
    canvas.width = 0;
    const tile = {
      coords,
      canvas,
      reportReady: () => done(undefined, element),
    };
    this.tiles.set(element, tile);
    void this.loadTile(tile);
    return element;
  }

  private createStyle(colors: MapColors, zoom: number): TileStyle {
    const context = { colors, zoom, scale: 2 ** (zoom - Math.round(zoom)) };
    return {
      ...context,
      paintRules: createPaintRules(context),
      labelers: new Labelers(
        this.measuringContext,
        createLabelRules(context),
        MAX_LABELLED_TILE_COUNT,
        (keys) => this.repaintTiles(({ coords }) => keys.has(toIndex(coords))),
      ),
    };
  }

  /** Leaflet also keeps tiles of other zooms until their replacements are shown. */
  private listCurrentTiles(): DisplayTile[] {
    const tileZoom = Math.round(this.style.zoom);
    return [...this.tiles.values()].filter(
      ({ coords }) => coords.z === tileZoom,
    );
  }

  private async loadTile(tile: DisplayTile): Promise<void> {
    const { tileCache } = this;
    const isObsolete = (): boolean =>
      tileCache !== this.tileCache || !tile.canvas.isConnected;
    const exactZoom = Math.min(MAX_TILE_ZOOM, tile.coords.z - TILE_ZOOM_OFFSET);
    const lowestZoom = Math.max(MIN_TILE_ZOOM, exactZoom - MAX_FALLBACK_DEPTH);
    let data: PreparedTile | undefined;
    for (let z = exactZoom; !data && z >= lowestZoom; z--) {
      data = await new View(tileCache, z, TILE_ZOOM_OFFSET)
        .getDisplayTile(tile.coords)
        .catch(() => undefined);
      if (isObsolete()) return;
    }
    if (tile.reportReady || (data && data.data !== tile.data?.data)) {
      tile.data = data;
      tile.isFallback = data?.dataTile.z !== exactZoom;
      this.enqueuePaint(tile);
    }
    if (data?.dataTile.z !== exactZoom) {
      setTimeout(() => isObsolete() || this.loadTile(tile), RETRY_DELAY_MS);
    }
  }

  private repaintTiles(isAffected: (tile: DisplayTile) => boolean): void {
    for (const tile of this.listCurrentTiles()) {
      if (tile.data && isAffected(tile)) this.enqueuePaint(tile);
    }
  }

  private enqueuePaint(tile: DisplayTile): void {
    this.paintQueue.add(tile);
    this.paintTimer ??= window.setTimeout(() => this.paintQueuedTiles());
  }

  private paintQueuedTiles(): void {
    const deadlineMs = performance.now() + PAINT_BUDGET_MS;
    // Labels cross tile edges, so placing them all first avoids painting a tile twice.
    for (const { coords, data, isFallback } of this.paintQueue) {
      if (data && !isFallback)
        this.style.labelers.add(coords.z, new Map([["", [data]]]));
    }
    for (const tile of this.paintQueue) {
      this.paintQueue.delete(tile);
      this.paintTile(tile);
      tile.reportReady?.();
      tile.reportReady = undefined;
      if (performance.now() > deadlineMs) break;
    }
    this.paintTimer =
      this.paintQueue.size > 0
        ? window.setTimeout(() => this.paintQueuedTiles())
        : undefined;
    this.fire("paint");
  }

  private paintTile({ coords, canvas, data }: DisplayTile): void {
    if (!data?.data.size) {
      canvas.width = 0;
      return;
    }
    const { scale, paintRules, labelers } = this.style;
    const pixelRatio = scale * window.devicePixelRatio;
    canvas.width = canvas.height = Math.ceil(
      (TILE_SIZE + TILE_OVERLAP) * pixelRatio,
    );
    canvas.style.width = `${canvas.width / pixelRatio}px`;
    const context = canvas.getContext("2d");
    if (!context) return;
    context.scale(pixelRatio, pixelRatio);
    const origin = new Point(coords.x * TILE_SIZE, coords.y * TILE_SIZE);
    paint(
      context,
      coords.z,
      new Map([["", [data]]]),
      labelers.getIndex(coords.z) ?? null,
      paintRules,
      {
        minX: origin.x - PAINT_MARGIN,
        minY: origin.y - PAINT_MARGIN,
        maxX: origin.x + TILE_SIZE + PAINT_MARGIN,
        maxY: origin.y + TILE_SIZE + PAINT_MARGIN,
      },
      origin,
      false,
    );
  }
}
