import type { RegionSummary } from "@roundway/core/schemas/region";
import type { Source } from "pmtiles";
import type { Ref } from "react";

export interface MapFrameHandle {
  postMessage(json: string): void;
}

/** The props of the view that hosts the map page and exchanges messages with it. */
export interface MapFrameProps {
  ref: Ref<MapFrameHandle>;
  title: string;
  onMessage(json: string): void;
}

/** A tile pack that is part of the installed app. */
export interface BundledTilePack {
  region: RegionSummary;
  source: Source;
}
