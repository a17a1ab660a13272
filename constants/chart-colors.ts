import type { WayType } from "@roundway/core/schemas/route";

/** From level to steep. They darken as well as redden, and suit both themes. */
export const GRADE_BAND_COLORS = ["#22A879", "#E3B018", "#EE7A22", "#DC3545"];

export const WAY_TYPE_COLORS: Record<WayType, string> = {
  path: "#22A879",
  cycleway: "#3D8BEB",
  street: "#94A39A",
  majorRoad: "#EE7A22",
  steps: "#A468D6",
};

export const SURFACE_COLORS = { paved: "#66798A", unpaved: "#C8964F" };
