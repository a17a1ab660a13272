import {
  LINE_LABEL_MIN_ZOOM,
  type LineLayer,
  type PointLayer,
} from "@roundway/core/tiles/tile-schema";
import type { LabelRule } from "protomaps-leaflet";
import type { TextStyle } from "./label-text";
import { createLineLabel } from "./line-label";
import type { StyleContext } from "./paint-rules";
import { createPointLabel, type PointLabelOptions } from "./point-label";

const FONT_FAMILY = '-apple-system, Roboto, "Segoe UI", system-ui, sans-serif';
const PEAK_ICON = "M0-4.5 5 4H-5Z";
const LANDMARK_ICON = "M-3 0a3 3 0 1 0 6 0a3 3 0 1 0-6 0";
const DROP_ICON = "M0-6C2-3 4-1 4 1.5a4 4 0 0 1-8 0C-4-1-2-3 0-6Z";

interface PointRuleOptions extends PointLabelOptions {
  maxZoom?: number;
  /** Limits the rule to the points that already show this many zooms further out. */
  minZoomOffset?: number;
}

/** Returns the rules that place labels. An earlier rule wins a collision. */
export function createLabelRules({
  colors,
  zoom,
  scale,
}: StyleContext): LabelRule[] {
  const createStyle = (
    variant: string,
    size: number,
    color: string,
  ): TextStyle => ({
    font: `${variant} ${size / scale}px ${FONT_FAMILY}`,
    size: size / scale,
    color,
    haloColor: colors.labelHalo,
  });
  const createPointRule = (
    layer: PointLayer,
    style: TextStyle,
    { maxZoom, minZoomOffset = 0, ...options }: PointRuleOptions = {},
  ): LabelRule => ({
    dataLayer: layer,
    symbolizer: createPointLabel(style, options),
    maxzoom: maxZoom,
    filter: (tileZoom, { props }) =>
      tileZoom >= Number(props.minZoom) + minZoomOffset,
    sort: (first, second) => Number(first.minZoom) - Number(second.minZoom),
  });
  const createLineRules = (
    layers: LineLayer[],
    style: TextStyle,
  ): LabelRule[] =>
    layers
      .filter((layer) => zoom >= (LINE_LABEL_MIN_ZOOM[layer] ?? Infinity))
      .map((layer) => ({
        dataLayer: layer,
        symbolizer: createLineLabel(style),

        filter: (_, { props }) => props.name !== undefined,
      }));

  const size = zoom < 15.5 ? 10.5 : 11.5;
  const streetStyle = createStyle("400", size, colors.streetLabel);
  const parkStyle = createStyle("500", 11.5, colors.parkLabel);
  const waterStyle = createStyle("italic 500", 12, colors.waterLabel);
  const landmarkStyle = createStyle("500", size, colors.landmarkLabel);
  const formatName = (name: string): string => name.toUpperCase();

  return [
    createPointRule("city", createStyle("700", 17, colors.placeLabel), {
      maxZoom: 13,
    }),
    createPointRule("town", createStyle("700", 13, colors.placeLabel), {
      maxZoom: 14,
    }),
    createPointRule("village", createStyle("500", 12.5, colors.placeLabel), {
      maxZoom: 16,
    }),
    createPointRule("parkName", parkStyle, { minZoomOffset: 1 }),
    createPointRule(
      "district",
      createStyle("700", 10.5, colors.districtLabel),
      { maxZoom: 15, formatName },
    ),
    createPointRule("parkName", parkStyle),
    createPointRule("waterName", waterStyle),
    createPointRule(
      "neighbourhood",
      createStyle("500", 10, colors.districtLabel),
      { maxZoom: 16, formatName },
    ),
    createPointRule("peak", landmarkStyle, { iconPath: PEAK_ICON }),
    ...createLineRules(["river"], waterStyle),
    createPointRule("landmark", landmarkStyle, { iconPath: LANDMARK_ICON }),
    ...createLineRules(
      ["primary", "secondary", "motorway", "tertiary"],
      createStyle("500", size, colors.streetLabel),
    ),
    ...createLineRules(["pedestrian", "street"], streetStyle),
    createPointRule("drinkingWater", waterStyle, {
      iconPath: DROP_ICON,
      formatName: () => "",
    }),
    createPointRule("toilets", createStyle("700", 9, colors.waterLabel), {
      formatName: () => "WC",
    }),
    ...createLineRules(
      ["cycleway", "track", "path", "steps"],
      createStyle("400", 10.5, colors.parkLabel),
    ),
    ...createLineRules(["stream"], waterStyle),
    ...createLineRules(["service"], streetStyle),
  ];
}
