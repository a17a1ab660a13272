import type { LatLng } from "@roundway/core/geo/coordinates";
import { encodePolyline } from "@roundway/core/geo/polyline";
import type { TileAddress } from "@roundway/core/tiles/tile-grid";
import { fromByteArray } from "base64-js";
import type {
  HostMessage,
  MapEvent,
  MapSettings,
  MapViewport,
  PageMessage,
} from "./map-messages";
import type { MapLine, MapMarker } from "./map-scene";

export interface MapState {
  settings: MapSettings;
  viewport: MapViewport;
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
}

interface MapHost {
  postMessage(json: string): void;
  /** Changes wait while the app is in the background, where drawing would only drain the battery. */
  isInBackground(): boolean;
  loadTile(address: TileAddress): Promise<Uint8Array[]>;
  onEvent(event: MapEvent): void;
}

/** The positions that the page has. `count` stays correct when the array grows in place. */
interface SentPositions {
  positions: readonly LatLng[];
  count: number;
}

/** What one load of the page has received. */
interface PageSession {
  jsonByType: Map<HostMessage["type"], string>;
  positionsByLineId: Map<string, SentPositions>;
}

function countKeptPositions(
  sent: SentPositions | undefined,
  positions: readonly LatLng[],
): number {
  if (!sent) return 0;
  const maxCount = Math.min(sent.count, positions.length);
  if (sent.positions === positions) return maxCount;
  let count = 0;
  while (
    count < maxCount &&
    sent.positions[count].lat === positions[count].lat &&
    sent.positions[count].lng === positions[count].lng
  ) {
    count++;
  }
  return count;
}

/** Keeps a map page in step with the app: sends what changed, serves tiles and forwards events. */
export class MapBridge {
  private host: MapHost | undefined;
  private state: MapState | undefined;
  private session: PageSession | undefined;

  connectHost(host: MapHost): void {
    this.host = host;
  }

  setState(state: MapState): void {
    this.state = state;
    this.sendChanges();
  }

  reloadTiles(): void {
    if (this.session) this.sendMessage({ type: "reloadTiles" });
  }

  receiveMessage(json: string): void {
    const message: PageMessage = JSON.parse(json);
    if (message.type === "ready") {
      // The page also reports this after a reload, when it has lost all state.
      this.session = { jsonByType: new Map(), positionsByLineId: new Map() };
      this.sendChanges();
    } else if (message.type === "requestTile") {
      void this.sendTile(message.requestId, message.address);
    } else {
      // The page has moved the marker itself, so the next state is sent even if it is unchanged.
      if (message.type === "markerDragEnd")
        this.session?.jsonByType.delete("markers");
      this.host?.onEvent(message);
    }
  }

  sendChanges(): void {
    const { host, state, session } = this;
    if (!host || !state || !session || host.isInBackground()) return;
    const sendIfChanged = (
      message: HostMessage,
      value: unknown,
      isForced = false,
    ): void => {
      const json = JSON.stringify(value);
      if (!isForced && session.jsonByType.get(message.type) === json) return;
      session.jsonByType.set(message.type, json);
      this.sendMessage(message);
    };
    const { viewport, settings, markers } = state;
    let hasNewPositions = false;
    const lines = state.lines.map(({ positions, ...style }) => {
      const sent = session.positionsByLineId.get(style.id);
      const keptCount = countKeptPositions(sent, positions);
      hasNewPositions ||=
        keptCount !== positions.length || keptCount !== sent?.count;
      return {
        style,
        keptCount,
        addedPolyline: encodePolyline(positions.slice(keptCount)),
      };
    });
    session.positionsByLineId = new Map(
      state.lines.map(({ id, positions }) => [
        id,
        { positions, count: positions.length },
      ]),
    );
    // The viewport goes first, so that the page requests no tile for its initial view.
    sendIfChanged({ type: "viewport", viewport }, viewport);
    sendIfChanged({ type: "settings", settings }, settings);
    sendIfChanged(
      { type: "lines", lines },
      lines.map(({ style }) => style),
      hasNewPositions,
    );
    sendIfChanged({ type: "markers", markers }, markers);
  }

  private async sendTile(
    requestId: number,
    address: TileAddress,
  ): Promise<void> {
    const { host, session } = this;
    if (!host) return;
    const parts = await host.loadTile(address).then(
      (tiles) => tiles.map(fromByteArray),
      // The page draws a lower zoom instead and requests the tile again later.
      () => null,
    );
    if (session === this.session)
      this.sendMessage({ type: "tile", requestId, parts });
  }

  private sendMessage(message: HostMessage): void {
    this.host?.postMessage(JSON.stringify(message));
  }
}
